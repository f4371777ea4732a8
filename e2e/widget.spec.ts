import { expect, test } from "./support/fixtures";

// A Sunday.
test.use({ viewport: { width: 1000, height: 900 }, startTime: "2026-06-14T23:00:00Z" });

test("a fresh install shows the empty week", async ({ app, page }) => {
  await page.goto("/");
  await expect(app.getById("widget")).toHaveAccessibleName(/^0 min this week/);
});

test("midnight resets the week and today, and keeps the streak", async ({ app, page }) => {
  await app.startWithLogs("2026-06-13,Math,📐,30", "2026-06-14,Math,📐,30");
  await page.clock.fastForward("01:00:00");
  await expect(app.getById("widget.total")).toHaveText("0 min");
  await expect(app.getById("widget.today")).toHaveText("Today 0 min");
  await expect(app.getById("widget.streak")).toHaveText("2 days");
});

test("the largest possible total fits one line of the small widget", async ({ app }) => {
  await app.startWithLogs(
    ...[8, 9, 10, 11, 12, 13, 14].map((day) => `2026-06-${day},Math,📐,1440`),
  );
  const total = app.getById("smallWidget.total");
  await expect(total).toHaveText("168 h 00 min");
  expect((await total.boundingBox()).height).toBeLessThan(40);
});

test("a tap opens Home on the current week", async ({ app }) => {
  await app.startWithSubject();
  await app.pressIds("home.previousWeek", "tab.subjects", "subjects.row", "widget");
  await expect(app.getById("home.week")).toHaveText("This week · Jun 8 – 14");
});

test("a tap does not discard an unsaved form", async ({ app }) => {
  await app.startWithSubject();
  await app.fillNewLog("45");
  await app.pressIds("widget", "dialog.cancel");
  await expect(app.getById("entry.minutes")).toHaveValue("45");
});

test("a tap does not discard an unsaved form under another screen", async ({ app }) => {
  await app.startWithSubject();
  await app.fillNewLog("45");
  await app.getButton("New subject").click();
  await app.pressIds("widget", "screen.close");
  await expect(app.getById("entry.minutes")).toHaveValue("45");
});
