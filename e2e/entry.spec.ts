import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.startWithSubject());

test("three touches from Home log 30 minutes", async ({ app }) => {
  await app.getById("home.log").tap();
  await app.getButton("+30 minutes").tap();
  await app.getById("entry.save").tap();
  await expect(app.getById("home.total")).toHaveText("30 min");
});

test("the minutes field opens empty and focused", async ({ app }) => {
  await app.logMinutes("45");
  await app.pressIds("home.log");
  await expect(app.getById("entry.minutes")).toBeFocused();
  await expect(app.getById("entry.minutes")).toBeEmpty();
});

test("quick buttons add to the typed minutes", async ({ app }) => {
  await app.fillNewLog("１０");
  await app.getButton("+15 minutes").click();
  await app.getButton("+60 minutes").click();
  await expect(app.getById("entry.minutes")).toHaveValue("85");
});

test("pressing Save twice creates one log", async ({ app, page }) => {
  await app.fillNewLog("45");
  await app.getById("entry.save").evaluate((button) => {
    button.click();
    button.click();
  });
  await app.getById("home.total").waitFor();
  await page.reload();
  await expect(app.getById("home.total")).toHaveText("45 min");
});

test("a note over the limit is rejected and kept", async ({ app }) => {
  const note = `${"a".repeat(140)}📐`;
  await app.fillNewLog("45");
  await app.getById("entry.note").fill(note);
  await app.pressIds("entry.save");
  await expect(app.getText("Use 140 characters or fewer")).toBeVisible();
  await expect(app.getText("141 / 140")).toBeVisible();
  await expect(app.getById("entry.note")).toHaveValue(note);
});

test("IME composition in the note is not interrupted", async ({ app, page, context }) => {
  await app.fillNewLog("45");
  await app.getById("entry.note").focus();
  const devTools = await context.newCDPSession(page);
  for (const text of ["す", "すう", "すうがく"]) {
    await devTools.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await devTools.send("Input.insertText", { text: "数学" });
  await app.pressIds("entry.save", "tab.history");
  await expect(app.getById("history.row")).toHaveText("📐Math45 min数学");
});

test("Save stays in view when the viewport shrinks by a keyboard's height", async ({
  app,
  page,
}) => {
  await app.fillNewLog("45");
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(app.getById("entry.save")).toBeInViewport({ ratio: 1 });
});

test("the calendar logs a date in an earlier year", async ({ app }) => {
  await app.fillNewLog("45");
  await app.pressIds("entry.pickDate");
  await app.getButton("Previous year").click();
  await app.getButton("Previous month").click();
  await app.getRadio("Saturday, May 31, 2025").click();
  await app.pressIds("entry.save", "tab.history");
  await expect(app.getById("history.header")).toHaveText("Sat, May 31, 202545 min");
});

test("the calendar stops at January 2000", async ({ app }) => {
  await app.pressIds("home.log", "entry.pickDate");
  for (let year = 2026; year >= 2000; year -= 1) await app.getButton("Previous year").click();
  await expect(app.getRadio("Saturday, January 1, 2000")).toBeEnabled();
  await expect(app.getButton("Previous month")).toBeDisabled();
});

test("choosing another date clears the day cap error", async ({ app }) => {
  await app.logMinutes("1400");
  await app.fillNewLog("60");
  await app.pressIds("entry.save");
  await app.getText("40 minutes left").waitFor();
  await app.pressIds("entry.yesterday");
  await expect(app.getText("40 minutes left")).toHaveCount(0);
});

test("a subject created from the form is selected, and the form is intact", async ({ app }) => {
  await app.fillNewLog("45");
  await app.getButton("New subject").click();
  await app.getById("subject.name").fill("Biology");
  await app.submitForm("subject.save");
  await expect(app.getRadio("Biology")).toBeChecked();
  await expect(app.getById("entry.minutes")).toHaveValue("45");
});

test("without an active subject the form offers to create one", async ({ app }) => {
  await app.pressIds("tab.subjects", "subjects.row", "subject.archive", "tab.home", "home.log");
  await expect(app.getButton("Create subject")).toBeVisible();
  await expect(app.getById("entry.subject")).toHaveCount(0);
});

test("cancelling the discard dialog keeps the form", async ({ app }) => {
  await app.fillNewLog("45");
  await app.pressIds("screen.close", "dialog.cancel");
  await expect(app.getById("entry.minutes")).toHaveValue("45");
});

test("a second attempt to leave asks again", async ({ app }) => {
  await app.fillNewLog("45");
  await app.pressIds("screen.close", "dialog.cancel", "screen.close");
  await expect(app.getText("Discard changes?")).toBeVisible();
});

test("confirming the discard dialog saves nothing", async ({ app }) => {
  await app.fillNewLog("45");
  await app.pressIds("screen.close", "dialog.confirm");
  await expect(app.getById("home.total")).toHaveText("0 min");
});
