import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["**/*.test.ts"],
    setupFiles: ["test/setup.ts"],
    testTimeout: 60_000,
    silent: "passed-only",
    unstubEnvs: true,
    unstubGlobals: true,
    restoreMocks: true,
  },
});
