import { test as baseTest, expect } from "@playwright/test";

import { createAppDriver } from "./appDriver";

/** Every test also asserts that the page threw no error and requested no other origin. */
export const test = baseTest.extend({
  // A Wednesday.
  startTime: ["2026-06-10T12:00:00Z", { option: true }],

  app: async ({ page, context, baseURL, startTime }, use) => {
    const externalUrls = [];
    const pageErrors = [];
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    await context.clock.install({ time: startTime });

    await use(createAppDriver(page));

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
