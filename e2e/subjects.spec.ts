import { expect, test } from "./support/fixtures";
import { failNextCommit } from "./support/storageFaults";

test.beforeEach(async ({ app }) => {
  await app.startWithLogs("2026-06-10,Math,📐,60", "2026-06-10,English,📖,60");
  await app.pressIds("tab.subjects");
});

function getRow(app, name) {
  return app.getById("subjects.row").filter({ hasText: name });
}

async function isMathFirst(app) {
  return (
    (await getRow(app, "Math").boundingBox()).y < (await getRow(app, "English").boundingBox()).y
  );
}

async function dragMathDown(app, page) {
  const handle = app.getById("subjects.handle").first();
  // The grid ignores touches until it has measured its rows and positioned them absolutely.
  await page.locator('[style*="position: absolute"]', { has: handle }).first().waitFor();
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  const firstRowTop = (await getRow(app, "Math").boundingBox()).y;
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 200, { steps: 40 });
  await expect
    .poll(async () => (await getRow(app, "English").boundingBox()).y)
    .toBeLessThan(firstRowTop + 30);
  await page.mouse.up();
}

async function archiveMath(app) {
  await getRow(app, "Math").click();
  await app.submitForm("subject.archive");
}

test("dragging changes the order of tied subjects in Stats", async ({ app, page }) => {
  await dragMathDown(app, page);
  await app.pressIds("tab.stats");
  await expect(app.getById("stats.row")).toHaveText([/English/, /Math/]);
});

test("a drag whose write fails returns to the stored order", async ({ app, page }) => {
  await failNextCommit(page);
  await dragMathDown(app, page);
  await expect(app.getText("Could not save, try again")).toBeVisible();
  await expect.poll(() => isMathFirst(app)).toBe(true);
});

test("buttons reorder without dragging", async ({ app }) => {
  await app.getButton("Reorder with buttons").click();
  await app.getButton("Move English up").click();
  await expect.poll(() => isMathFirst(app)).toBe(false);
});

test("a rename appears in the list", async ({ app }) => {
  await getRow(app, "Math").click();
  await app.getById("subject.name").fill("Algebra");
  await app.submitForm("subject.save");
  await expect(getRow(app, "Algebra")).toHaveText("📐Algebra1 h 00 min");
});

test("an archived subject is listed only behind the toggle", async ({ app, page }) => {
  await archiveMath(app);
  await expect(app.getById("subjects.row")).toHaveText([/English/]);
  await page.getByRole("switch", { name: "Show archived (1)" }).click();
  await expect(getRow(app, "Math")).toContainText("Archived");
});

test("an archived subject is counted and marked in Stats", async ({ app }) => {
  await archiveMath(app);
  await app.pressIds("tab.stats");
  await expect(app.getById("stats.row").first()).toHaveText("📐Math · Archived1 h 00 min50%");
});

test("editing an archived subject's log keeps that subject selected", async ({ app }) => {
  await archiveMath(app);
  await app.pressIds("tab.history");
  await app.getById("history.row").filter({ hasText: "Math" }).click();
  await expect(app.getRadio("Math, Archived")).toBeChecked();
});

test("unarchiving into a name conflict names the other subject", async ({ app, page }) => {
  await archiveMath(app);
  await app.pressIds("subjects.add");
  await app.getById("subject.name").fill("MATH");
  await app.submitForm("subject.save");
  await page.getByRole("switch").click();
  await getRow(app, "Archived").click();
  await app.pressIds("subject.archive");
  await expect(app.getText("You already have a subject called 📚 MATH")).toBeVisible();
});

test("typing a second emoji replaces the first", async ({ app, page }) => {
  await getRow(app, "Math").click();
  await app.getById("subject.emoji").fill("📐👩🏽‍🔬");
  await expect(app.getById("subject.emoji")).toHaveValue("👩🏽‍🔬");
  await page.keyboard.insertText("🇯🇵");
  await expect(app.getById("subject.emoji")).toHaveValue("🇯🇵");
});

test("a suggestion fills the emoji field", async ({ app }) => {
  await app.pressIds("subjects.add");
  await app.getButton("Use 🧪").click();
  await expect(app.getById("subject.emoji")).toHaveValue("🧪");
});

test("a letter is rejected as an emoji", async ({ app }) => {
  await getRow(app, "Math").click();
  await app.getById("subject.emoji").fill("A");
  await app.pressIds("subject.save");
  await expect(app.getText("Choose one emoji")).toBeVisible();
});
