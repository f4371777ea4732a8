import { expect, test } from "./support/fixtures";

for (const options of [
  { timezoneId: "Asia/Tokyo", locale: "ja-JP", startTime: "2026-06-10T00:30:00+09:00" },
  { timezoneId: "America/Los_Angeles", locale: "en-US", startTime: "2026-06-10T23:30:00-07:00" },
  { timezoneId: "Asia/Tehran", locale: "fa-IR", startTime: "2026-06-10T01:00:00+03:30" },
]) {
  test.describe(`in ${options.timezoneId} with locale ${options.locale}`, () => {
    test.use(options);

    test("the export uses the local Gregorian date and ASCII digits", async ({ app }) => {
      await app.startWithSubject();
      await app.logMinutes("۴۵");
      const { name, bytes } = await app.exportFile();
      expect(name).toBe("study-log-2026-06-10.csv");
      expect(bytes.toString()).toContain("2026-06-10,Math,📐,45,");
    });
  });
}

test.describe("just before midnight", () => {
  test.use({ startTime: "2026-06-10T23:58:00Z" });

  test("a form saved after midnight keeps the date that it opened with", async ({ app, page }) => {
    await app.startWithSubject();
    await app.fillNewLog("45");
    await page.clock.fastForward("04:00");
    await expect(app.getById("entry.yesterday")).toBeChecked();
    await app.submitForm("entry.save");
    await expect(app.getButton("Wednesday, June 10, 2026: 45 min. Math 45 min")).toBeVisible();
    await expect(app.getById("home.summary")).toContainText("Today 0 min");
  });
});

test.describe("with logs on June 8 to 10", () => {
  test.beforeEach(({ app }) =>
    app.startWithLogs("2026-06-08,Math,📐,30", "2026-06-09,Math,📐,30", "2026-06-10,Math,📐,30"),
  );

  test("resuming two days later ends the current streak", async ({ app }) => {
    await app.resumeAt("2026-06-12T08:00:00Z");
    await expect(app.getById("home.streak")).toHaveText("0 days");
    await expect(app.getById("home.longest")).toHaveText("3 days");
  });

  test("resuming in the next week shows that week", async ({ app }) => {
    await app.resumeAt("2026-06-15T08:00:00Z");
    await expect(app.getById("home.week")).toHaveText("This week · Jun 15 – 21");
  });

  test("a log dated after today counts everywhere except in the current streak", async ({
    app,
  }) => {
    await app.resumeAt("2026-06-09T20:00:00Z");
    await expect(app.getById("home.streak")).toHaveText("2 days");
    await expect(app.getById("home.longest")).toHaveText("3 days");
    await expect(app.getById("home.total")).toHaveText("1 h 30 min");
  });

  test("a log dated after today can be edited", async ({ app }) => {
    await app.resumeAt("2026-06-09T20:00:00Z");
    await app.pressIds("tab.history");
    await app.getById("history.row").first().click();
    await app.getById("entry.minutes").fill("40");
    await app.submitForm("entry.save");
    await expect(app.getById("history.header").first()).toHaveText("Wed, Jun 1040 min");
  });
});
