import { expect, test } from "./support/fixtures";

test("the first subject is listed in Subjects", async ({ app }) => {
  await app.startWithSubject();
  await app.pressIds("tab.subjects");
  await expect(app.getById("subjects.row")).toHaveText("📐Math0 min");
});

test("a log counts toward the week, today's bar and the streak", async ({ app }) => {
  await app.startWithSubject();
  await app.logMinutes("45");
  await expect(app.getById("home.total")).toHaveText("45 min");
  await expect(app.getById("chart.bar").nth(2).locator("rect")).toHaveAttribute("fill", "#3B76F0");
  await expect(app.getById("home.streak")).toHaveText("1 day");
});

for (const minutes of ["0", "1441"]) {
  test(`saving ${minutes} minutes shows an error`, async ({ app }) => {
    await app.startWithSubject();
    await app.fillNewLog(minutes);
    await app.pressIds("entry.save");
    await expect(app.getText("Enter whole minutes from 1 to 1440")).toBeVisible();
  });
}

test("a save over the day cap is rejected with the remaining minutes", async ({ app }) => {
  await app.startWithLogs("2026-06-10,Math,📐,1400");
  await app.fillNewLog("60");
  await app.pressIds("entry.save");
  await expect(app.getText("A day has only 1440 minutes")).toBeVisible();
  await expect(app.getText("40 minutes left on this day")).toBeVisible();
});

test("tomorrow cannot be selected", async ({ app }) => {
  await app.startWithSubject();
  await app.pressIds("home.log", "entry.pickDate");
  await expect(app.getRadio("Thursday, June 11, 2026")).toBeDisabled();
});

test("logging today extends a streak that ended yesterday", async ({ app }) => {
  await app.startWithLogs(
    "2026-06-07,Math,📐,30",
    "2026-06-08,Math,📐,30",
    "2026-06-09,Math,📐,30",
  );
  await expect(app.getById("home.streak")).toHaveText("3 days");
  await app.logMinutes("10");
  await expect(app.getById("home.streak")).toHaveText("4 days");
});

test("Stats ranks subjects with their percentages", async ({ app }) => {
  await app.startWithLogs("2026-06-08,English,📖,60", "2026-06-09,Math,📐,120");
  await app.pressIds("tab.stats");
  await expect(app.getById("stats.row")).toHaveText([
    "📐Math2 h 00 min67%",
    "📖English1 h 00 min33%",
  ]);
});

test("totals follow an edit and then a delete", async ({ app }) => {
  await app.startWithLogs("2026-06-10,Math,📐,30");
  await app.pressIds("tab.history", "history.row");
  await app.getById("entry.minutes").fill("50");
  await app.pressIds("entry.save", "tab.home");
  await expect(app.getById("home.total")).toHaveText("50 min");

  await app.pressIds("tab.history", "history.row", "entry.delete", "dialog.confirm");
  await expect(app.getText("No logs yet")).toBeVisible();
  await app.pressIds("tab.home");
  await expect(app.getById("home.total")).toHaveText("0 min");
  await expect(app.getText("No study logged this week")).toBeVisible();
});

test("deleting a subject warns about its logs and deletes them", async ({ app }) => {
  await app.startWithLogs(...Array(4).fill("2026-06-09,Math,📐,30"), "2026-06-10,English,📖,20");
  await app.pressIds("tab.subjects");
  await app.getById("subjects.row").filter({ hasText: "Math" }).click();
  await app.pressIds("subject.delete");
  await expect(app.getText("Also deletes 4 logs")).toBeVisible();
  await app.pressIds("dialog.confirm", "tab.history");
  await expect(app.getById("history.row")).toHaveText(["📖English20 min"]);
});

test("the export has a header and correctly quoted rows", async ({ app }) => {
  await app.startWithLogs("2026-06-09,数学,📐,30");
  await app.fillNewLog("45");
  await app.getById("entry.note").fill('ch. 3, "review"');
  await app.submitForm("entry.save");
  const { bytes } = await app.exportFile();
  expect(bytes).toEqual(
    Buffer.from(
      '\uFEFFdate,subject,emoji,minutes,note\r\n2026-06-09,数学,📐,30,\r\n2026-06-10,数学,📐,45,"ch. 3, ""review"""\r\n',
    ),
  );
});

test("a new log raises the widget's week total", async ({ app, page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await app.startWithLogs("2026-06-09,Math,📐,45");
  await expect(app.getById("widget.total")).toHaveText("45 min");
  await app.logMinutes("30");
  await expect(app.getById("widget.total")).toHaveText("1 h 15 min");
});

test("changing the week start regroups the totals", async ({ app }) => {
  await app.startWithLogs("2026-06-07,Math,📐,60", "2026-06-08,Math,📐,30");
  await expect(app.getById("home.total")).toHaveText("30 min");
  await app.pressIds("tab.settings", "settings.weekStart.sunday", "tab.home");
  await expect(app.getById("home.total")).toHaveText("1 h 30 min");
  await expect(app.getById("chart.bar").first()).toHaveText("1:00Sun");
});
