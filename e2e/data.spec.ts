import { expect, test } from "./support/fixtures";

test("export is disabled without logs", async ({ app }) => {
  await app.startWithSubject();
  await app.pressIds("tab.settings");
  await expect(app.getById("settings.export")).toBeDisabled();
  await expect(app.getById("settings.export")).toContainText("Nothing to export");
});

test.describe("with two identical logs and a formula note", () => {
  test.beforeEach(({ app }) =>
    app.startWithLogs(
      "2026-06-09,Math,📐,25",
      "2026-06-09,Math,📐,25",
      "2026-06-10,数学,🇯🇵,5,=1+1",
    ),
  );

  test("Settings shows the date of the last export", async ({ app }) => {
    await app.exportFile();
    await expect(app.getById("settings.export")).toContainText("Last export file made Jun 10");
  });

  test("export, delete all and import restore every log", async ({ app }) => {
    const backup = await app.exportFile();
    await app.deleteAllData();
    await app.pickFile(app.getById("settings.import"), backup.bytes);
    await expect(app.getById("import.confirm")).toHaveText("Import 3 logs");
    await app.submitForm("import.confirm");
    expect(await app.exportFile()).toEqual(backup);
  });

  test("importing the current export adds nothing", async ({ app }) => {
    const { bytes } = await app.exportFile();
    await app.pickFile(app.getById("settings.import"), bytes);
    await expect(app.getById("import.summary")).toContainText("Already in Minutebook3");
    await expect(app.getById("import.confirm")).toBeDisabled();
  });

  test("cancelling the second confirmation deletes nothing", async ({ app }) => {
    await app.pressIds(
      "tab.settings",
      "settings.deleteAll",
      "dialog.confirm",
      "dialog.cancel",
      "tab.home",
    );
    await expect(app.getById("home.total")).toHaveText("55 min");
  });

  test("deleting all data returns to the first-run screen", async ({ app, page }) => {
    await app.deleteAllData();
    await page.reload();
    await expect(app.getButton("Add your first subject")).toBeVisible();
  });
});

test.describe("import preview", () => {
  test("names the line and reason of a row that is left out", async ({ app }) => {
    await app.startWithFile("date,subject,minutes\n2026-06-10,Math,30\n2026-02-30,Math,30");
    await expect(app.getById("import.notice")).toHaveText(
      "Line 3Left out: “2026-02-30” is not a valid date",
    );
  });

  test("writes nothing when it is closed", async ({ app }) => {
    await app.startWithFile("date,subject,minutes\n2026-06-10,Math,30");
    await app.getById("import.summary").waitFor();
    await app.pressIds("screen.close");
    await expect(app.getButton("Add your first subject")).toBeVisible();
  });

  test("asks for the order of day and month", async ({ app }) => {
    await app.startWithFile("date,subject,minutes\n03/04/2023,Math,30");
    await expect(app.getById("import.confirm")).toBeDisabled();
    await app.getRadio("Day first: April 3, 2023").click();
    await expect(app.getById("import.summary")).toContainText("Apr 3, 2023");
  });

  test("asks for the subject of a file that has none", async ({ app, page }) => {
    await app.startWithFile("date,minutes\n2026-06-10,30");
    await page.getByLabel("Type a subject name").pressSequentially("Latin");
    await app.submitForm("import.confirm");
    await expect(app.getById("home.topSubject")).toContainText("Latin30 min");
  });

  test("explains a file that is not UTF-8", async ({ app }) => {
    await app.startWithFile(Buffer.from("date,subject,minutes\n2026-06-10,Économie,30", "latin1"));
    await expect(app.getText("save it as “CSV UTF-8”")).toBeVisible();
  });

  test("does not reuse answers for another file", async ({ app, page }) => {
    await app.startWithFile("date,subject,minutes\n03/04/2023,Math,30");
    await app.getRadio("Day first: April 3, 2023").click();
    await app.pickFile(
      page.getByText("Choose another file"),
      "date,subject,minutes\n05/06/2023,Math,30",
    );
    await expect(app.getRadio("Day first: June 5, 2023")).not.toBeChecked();
  });
});
