pre-commit:
  jobs:
    - name: biome
      run: npx biome check --no-errors-on-unmatched --files-ignore-unknown=true {staged_files}
