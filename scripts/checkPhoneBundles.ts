import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { SAMPLE_SUBJECTS } from "../dev/sample/sampleSubjects";

const OUTPUT_DIRECTORY = "apps/mobile/dist";
const MAX_BUNDLE_BYTES = 5_200_000;

// Hermes bytecode stores ASCII literals as plain text.
const REQUIRED_LITERALS = ["Add your first subject", "--color-page"];
const DEV_AND_TEST_LITERALS = [
  "Widget preview",
  "minutebook.sampleDatabases",
  "minutebook-preview",
  "file:///cache/",
  "Constraint failed for log",
  ...SAMPLE_SUBJECTS.flatMap(({ notes }) => notes).filter((note) => note.includes(" ")),
];

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, "utf8"));

for (const platform of ["ios", "android"]) {
  const bundle = readFileSync(`${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`);
  const leakedLiterals = DEV_AND_TEST_LITERALS.filter((literal) => bundle.includes(literal));

  for (const literal of REQUIRED_LITERALS) {
    assert.ok(bundle.includes(literal), `${platform} bundle lacks the literal "${literal}"`);
  }
  assert.deepEqual(
    leakedLiterals,
    [],
    `${platform} bundle has literals from dev/ or test/: ${leakedLiterals}`,
  );
  assert.ok(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform} bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform} bundle: ${bundle.length} bytes, no literals from dev/ or test/`);
}
