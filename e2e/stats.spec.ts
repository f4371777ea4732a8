import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.startWithLogs(
    "2026-04-20,Math,📐,200",
    "2026-06-08,Math,📐,31",
    "2026-06-10,English,📖,20",
  );
  await app.pressIds("tab.stats");
});

for (const [period, expectedTotal] of [
  ["thisWeek", "51 min"],
  ["lastWeek", "0 min"],
  ["thisMonth", "51 min"],
  ["allTime", "4 h 11 min"],
]) {
  test(`${period} totals ${expectedTotal}`, async ({ app }) => {
    await app.pressIds(`stats.range.${period}`);
    await expect(app.getById("stats.total")).toHaveText(expectedTotal);
  });
}

test("shows the study days and their average", async ({ app }) => {
  await expect(app.getById("stats.summary")).toHaveText("2 study days · 26 min per study day");
});

test("an empty range has its own message", async ({ app }) => {
  await app.pressIds("stats.range.lastWeek");
  await expect(app.getText("No study logged last week")).toBeVisible();
});

test("the week arrows stay within the month", async ({ app }) => {
  await app.pressIds("stats.range.thisMonth");
  await expect(app.getButton("Next week")).toBeDisabled();
  await app.getButton("Previous week").click();
  await expect(app.getById("stats.week")).toHaveText("Jun 1 – 7");
  await expect(app.getButton("Previous week")).toBeDisabled();
});

test("the calendar pages back as far as the first log", async ({ app }) => {
  await app.getButton("Earlier weeks").click();
  await expect(app.getButton("Earlier weeks")).toBeDisabled();
});

test("a calendar day opens Day Detail", async ({ app }) => {
  await app.getButton("Monday, June 8, 2026: 31 min").click();
  await expect(app.getById("day.total")).toHaveText("31 min");
});

test("a ranking row filters History each time it is pressed", async ({ app }) => {
  await app.getById("stats.row").last().click();
  await app.getRadio("All").click();
  await app.pressIds("tab.stats");
  await app.getById("stats.row").last().click();
  await expect(app.getById("history.row")).toHaveText([/English/]);
});

test("every open tab agrees after an edit", async ({ app }) => {
  await app.pressIds("tab.subjects", "tab.history");
  await app.getById("history.row").filter({ hasText: "English" }).click();
  await app.getById("entry.minutes").fill("25");
  await app.submitForm("entry.save");

  await expect(app.getById("history.header").first()).toHaveText("Today25 min");
  await app.pressIds("tab.subjects");
  await expect(app.getById("subjects.row").last()).toHaveText("📖English25 min");
  await app.pressIds("tab.stats");
  await expect(app.getById("stats.total")).toHaveText("56 min");
  await app.pressIds("tab.home");
  await expect(app.getById("home.total")).toHaveText("56 min");
});
