import { expect, test } from "./support/fixtures";
import { failNextCommit, patchDatabaseFile, readDatabaseFile } from "./support/storageFaults";

const USER_VERSION_OFFSET = 60;

test.beforeEach(({ app }) => app.startWithSubject());

test("a failed save keeps the form, and a retry saves once", async ({ app, page }) => {
  await app.fillNewLog("45");
  await failNextCommit(page);
  await app.pressIds("entry.save");
  await expect(page.getByRole("alert")).toHaveText("Could not save, try again");
  await app.submitForm("entry.save");
  await page.reload();
  await expect(app.getById("home.total")).toHaveText("45 min");
});

test("a failed import can be retried", async ({ app, page }) => {
  await app.pressIds("tab.settings");
  await app.pickFile(app.getById("settings.import"), "date,subject,minutes\n2026-06-10,Art,30");
  await failNextCommit(page);
  await app.pressIds("import.confirm");
  await expect(page.getByRole("alert")).toHaveText("Could not save, try again");
  await app.submitForm("import.confirm");
  await page.reload();
  await expect(app.getById("home.topSubject")).toHaveText([/Art30 min/]);
});

test("closing the page during a run of saves loses no confirmed log", async ({
  app,
  page,
  context,
}) => {
  for (let saveCount = 0; saveCount < 5; saveCount += 1) await app.logMinutes("10");
  await app.fillNewLog("1");
  await app.getById("entry.save").dispatchEvent("click");
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto("/");
  await expect(reopenedPage.getByTestId("home.total")).toHaveText(/^5[01] min$/);
});

for (const { description, offset, expectedTitle } of [
  { description: "damaged database", offset: 0, expectedTitle: "Your logs could not be opened" },
  {
    description: "database from a newer release",
    offset: USER_VERSION_OFFSET,
    expectedTitle: "Your logs need a newer Minutebook",
  },
]) {
  test(`a ${description} is explained and not modified`, async ({ app, page }) => {
    const expectedBytes = await patchDatabaseFile(page, offset, [0, 0, 0, 99]);
    await page.goto("/");
    await app.pressIds("screen.retry");
    await expect(app.getText(expectedTitle)).toBeVisible();
    expect((await readDatabaseFile(page)).equals(expectedBytes)).toBe(true);
  });
}

test("a rendering error shows a screen that recovers", async ({ app, page }) => {
  await app.logMinutes("90");
  await page.evaluate(() => {
    window.originalRound = Math.round;
    Math.round = undefined;
  });
  await app.getById("tab.stats").dispatchEvent("click");
  await expect(app.getText("Something went wrong")).toBeVisible();

  await page.evaluate(() => {
    Math.round = window.originalRound;
  });
  await app.pressIds("screen.retry");
  await expect(app.getById("home.total")).toHaveText("1 h 30 min");
});

test("a second browser tab explains that the preview is already open", async ({ context }) => {
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("The preview is open in another tab")).toBeVisible();
});
