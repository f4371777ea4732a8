import { patchDatabaseFile } from "./storageFaults";

const LONG_NOTE = "Chapter review and practice questions ".repeat(4).slice(0, 140);

// 30 subjects with 30-character names, a full day beside a short one, and one invalid row.
const STRESS_FILE = [
  "date,subject,minutes,note",
  `2026-06-10,${"W".repeat(30)},5,${LONG_NOTE}`,
  ...Array.from(
    { length: 29 },
    (_, index) => `2026-06-09,Comparative Literature part ${index + 10},${index === 0 ? 68 : 49},`,
  ),
  ...[30, 70, 130].map((minutes, index) => `2026-05-2${index},${"W".repeat(30)},${minutes},`),
  "03/04/2023,,30,",
  "2026-02-30,Math,30,",
].join("\n");

/** Returns each screen and dialog by name, with the steps that reach it from the previous one. */
export function listScreenSteps(app, page) {
  const pressIds =
    (...testIds) =>
    () =>
      app.pressIds(...testIds);
  const pressFirst = (testId) => () => app.getById(testId).first().click();
  const pressButton = (name) => () => app.getButton(name).click();

  return Object.entries({
    "first run": [() => page.goto("/"), () => app.getButton("Add your first subject").waitFor()],
    "empty History": [pressIds("tab.history")],
    "empty Stats": [pressIds("tab.stats")],
    "Log Entry errors": [pressButton("Log time"), pressIds("entry.save")],
    "empty Subjects": [pressIds("screen.close", "tab.subjects")],
    "Subject Edit errors": [pressIds("subjects.add", "subject.save")],
    "empty Settings": [pressIds("screen.close", "tab.settings")],
    "import error": [
      () => app.pickFile(app.getById("settings.import"), ""),
      () => page.getByRole("alert").waitFor(),
    ],
    "import questions": [
      () => app.pickFile(app.getButton("Choose another file"), STRESS_FILE),
      () => app.getById("import.confirm").waitFor(),
    ],
    "import preview": [
      () => app.getText("Day first").click(),
      () => app.getById("import.summary").scrollIntoViewIfNeeded(),
    ],
    "Settings with a toast": [() => app.submitForm("import.confirm")],
    "first delete-all dialog": [pressIds("settings.deleteAll")],
    "second delete-all dialog": [pressIds("dialog.confirm")],
    Home: [pressIds("dialog.cancel", "tab.home")],
    "empty week": [pressIds("home.previousWeek")],
    "empty Day Detail": [pressFirst("chart.bar")],
    "Day Detail": [
      pressIds("screen.close", "home.week"),
      () => app.getById("chart.bar").nth(2).click(),
    ],
    "Log Entry": [pressIds("day.row")],
    "date picker": [pressIds("entry.pickDate")],
    "delete log dialog": [pressButton("Cancel"), pressIds("entry.delete")],
    "discard dialog": [pressIds("dialog.cancel", "entry.yesterday", "screen.close")],
    History: [pressIds("dialog.confirm", "screen.close", "tab.history", "history.toggleSearch")],
    Stats: [pressIds("tab.stats", "stats.range.allTime")],
    "Stats calendar": [() => app.getText("3 h+").scrollIntoViewIfNeeded()],
    "Subject Edit": [pressIds("tab.subjects"), pressFirst("subjects.row")],
    "delete subject dialog": [pressIds("subject.delete")],
    Subjects: [
      pressIds("dialog.cancel", "subject.archive"),
      () => page.getByRole("switch").click(),
    ],
    "Subjects with move buttons": [pressButton("Reorder with buttons")],
    "database failure": [
      () => patchDatabaseFile(page, 0, [0]),
      () => page.goto("/"),
      () => app.getById("screen.retry").waitFor(),
    ],
  });
}
