import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) =>
  app.startWithLogs(
    "2026-06-02,Math,📐,100",
    "2026-06-09,Math,📐,20",
    "2026-06-09,Art,🎨,5",
    "2026-06-10,Biology,🧬,10",
    "2026-06-10,English,📖,25",
  ),
);

test("shows today's and last week's totals", async ({ app }) => {
  await expect(app.getById("home.summary")).toHaveText("Today 35 min · Last week 1 h 40 min");
});

test("shows the top three subjects", async ({ app }) => {
  await expect(app.getById("home.topSubject")).toHaveText([/English/, /Math/, /Biology/]);
});

test("pages to the previous week", async ({ app }) => {
  await app.pressIds("home.previousWeek");
  await expect(app.getById("home.total")).toHaveText("1 h 40 min");
});

test("the date pill returns to this week", async ({ app }) => {
  await app.pressIds("home.previousWeek", "home.previousWeek", "home.week");
  await expect(app.getById("home.week")).toHaveText("This week · Jun 8 – 14");
});

test("future weeks and days cannot be opened", async ({ app }) => {
  await expect(app.getById("home.nextWeek")).toBeDisabled();
  await expect(app.getButton("Thursday, June 11, 2026: no study logged")).toBeDisabled();
});

test("a bar opens the logs of its day", async ({ app }) => {
  await app.getButton("Tuesday, June 9, 2026: 25 min. Math 20 min. Art 5 min").click();
  await expect(app.getById("day.row")).toHaveText(["📐Math20 min", "🎨Art5 min"]);
});

test("Day Detail adds a log to its own date", async ({ app }) => {
  await app.getById("chart.bar").first().click();
  await app.pressIds("day.add");
  await app.getById("entry.minutes").fill("15");
  await app.submitForm("entry.save");
  await expect(app.getById("day.total")).toHaveText("15 min");
});

test("Log time selects the last-used subject", async ({ app }) => {
  await app.pressIds("home.log");
  await expect(app.getRadio("English")).toBeChecked();
});

test("two touches repeat a subject's latest log", async ({ app }) => {
  await app.getButton("Log Math again").tap();
  await app.getById("entry.save").tap();
  await expect(app.getById("home.topSubject").first()).toContainText("Math40 min");
});

test("the repeated minutes are selected for overtyping", async ({ app }) => {
  await app.getButton("Log Math again").click();
  await expect(app.getById("entry.minutes")).toHaveJSProperty("selectionStart", 0);
  await expect(app.getById("entry.minutes")).toHaveJSProperty("selectionEnd", 2);
});
