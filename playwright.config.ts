import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_VIEWPORT } from "./scripts/chromium";

const PORT = 8091;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    timezoneId: "UTC",
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
  },
  webServer: { command: `npx sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, url: baseURL },
});
