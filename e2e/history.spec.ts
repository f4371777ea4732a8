import { expect, test } from "./support/fixtures";

test.describe("with three logs", () => {
  test.beforeEach(async ({ app }) => {
    await app.startWithLogs(
      "2026-06-09,Math,📐,20,Vectors",
      "2026-06-10,Math,📐,30",
      "2026-06-10,English,📖,45,Essay",
    );
    await app.pressIds("tab.history");
  });

  test("groups logs by date, with day totals", async ({ app }) => {
    await expect(app.getById("history.header")).toHaveText(["Today1 h 15 min", "Yesterday20 min"]);
  });

  test("filters by subject", async ({ app }) => {
    await app.getRadio("English").click();
    await expect(app.getById("history.row")).toHaveText([/Essay/]);
  });

  test("searches in notes", async ({ app }) => {
    await app.pressIds("history.toggleSearch");
    await app.getById("history.search").fill("VECT");
    await expect(app.getById("history.row")).toHaveText([/Vectors/]);
  });

  test("explains a search without matches", async ({ app }) => {
    await app.pressIds("history.toggleSearch");
    await app.getById("history.search").fill("%");
    await expect(app.getText("No matching logs")).toBeVisible();
  });

  test("clears the filter when its subject is deleted", async ({ app }) => {
    await app.getRadio("Math").click();
    await app.pressIds("tab.subjects");
    await app.getById("subjects.row").first().click();
    await app.pressIds("subject.delete", "dialog.confirm", "tab.history");
    await expect(app.getRadio("All")).toBeChecked();
  });
});

test.describe("at the end of 20,000 logs", () => {
  const getOldestRow = (app) => app.getById("history.row").filter({ hasText: "Oldest" });

  test.beforeEach(async ({ app, page }) => {
    await page.goto("/?sample=20000");
    await app.pressIds("tab.settings");
    await app.pickFile(
      app.getById("settings.import"),
      "date,subject,minutes,note\n2000-01-01,Math,5,Oldest",
    );
    await app.pressIds("import.confirm", "tab.history");
    await expect(async () => {
      await app.getById("history.list").evaluate((list) => {
        for (const element of [list, ...list.children]) element.scrollTop = element.scrollHeight;
      });
      await expect(getOldestRow(app)).toBeInViewport({ timeout: 200, ratio: 1 });
    }).toPass({ intervals: [50] });
  });

  test("a tab switch keeps the position", async ({ app }) => {
    await app.pressIds("tab.stats", "tab.history");
    await expect(getOldestRow(app)).toBeInViewport();
  });

  test("editing a log keeps the position", async ({ app }) => {
    await getOldestRow(app).click();
    await app.getById("entry.minutes").fill("6");
    await app.submitForm("entry.save");
    await expect(getOldestRow(app).filter({ hasText: "6 min" })).toBeInViewport();
  });

  test("a filter change returns to the newest logs", async ({ app }) => {
    await app.getRadio("Math").click();
    await expect(
      app
        .getById("history.header")
        .filter({ hasText: /Jun/, hasNotText: /, 20\d\d/ })
        .first(),
    ).toBeVisible();
  });
});
