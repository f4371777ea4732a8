import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

/** Returns the user actions that several specs share. */
export function createAppDriver(page) {
  const getById = (testId) => page.getByTestId(testId).filter({ visible: true });
  const getButton = (name) => page.getByRole("button", { name, exact: true });
  const getRadio = (name) => page.getByRole("radio", { name, exact: true });
  const getText = (text) => page.getByText(text).filter({ visible: true });

  async function pressIds(...testIds) {
    for (const testId of testIds) await getById(testId).click();
  }

  async function pickFile(trigger, content) {
    const fileChooser = page.waitForEvent("filechooser");
    await trigger.click();
    await (await fileChooser).setFiles({
      name: "log.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(content),
    });
  }

  /** Presses a button that closes its screen, and waits until it has. */
  async function submitForm(testId) {
    await pressIds(testId);
    await expect(page.getByTestId(testId)).toHaveCount(0);
  }

  /** Opens a fresh install and the import preview of `content`. */
  async function startWithFile(content) {
    await page.goto("/");
    await pickFile(getButton("Import a backup"), content);
  }

  /** Opens a fresh install. Each of `logLines` is "date,subject,emoji,minutes,note". */
  async function startWithLogs(...logLines) {
    await startWithFile(["date,subject,emoji,minutes,note", ...logLines].join("\n"));
    await submitForm("import.confirm");
  }

  /** Opens a fresh install and creates the subject Math 📐. */
  async function startWithSubject() {
    await page.goto("/");
    await getButton("Add your first subject").click();
    await getById("subject.name").fill("Math");
    await getById("subject.emoji").fill("📐");
    await getRadio("Blue").click();
    await submitForm("subject.save");
  }

  async function fillNewLog(minutes) {
    await pressIds("home.log");
    await getById("entry.minutes").fill(minutes);
  }

  async function logMinutes(minutes) {
    await fillNewLog(minutes);
    await submitForm("entry.save");
  }

  async function exportFile() {
    const downloadEvent = page.waitForEvent("download");
    await pressIds("tab.settings", "settings.export");
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async function deleteAllData() {
    await pressIds("tab.settings", "settings.deleteAll", "dialog.confirm");
    await getButton("Delete all").click();
    await expect(getText("All data deleted")).toBeVisible();
  }

  /** Sets the clock to `time` and sends the app a foreground event. */
  async function resumeAt(time) {
    await page.clock.setSystemTime(time);
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  return {
    getById,
    getButton,
    getRadio,
    getText,
    pressIds,
    pickFile,
    submitForm,
    startWithFile,
    startWithLogs,
    startWithSubject,
    fillNewLog,
    logMinutes,
    exportFile,
    deleteAllData,
    resumeAt,
  };
}
