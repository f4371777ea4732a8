export const settings = {
  weekStart: "Week starts on",
  weekStarts: { monday: "Monday", sunday: "Sunday" },
  data: "Your data",
  deleteAll: "Delete all data",
  deleteAllTitle: "Delete all data?",
  deleteAllMessage: "This deletes {{subjects}} and {{logs}}. To keep a copy, export a CSV first.",
  deleteAllFinalTitle: "Delete everything for good?",
  deleteAllFinalMessage: "This cannot be undone.",
  deleteAllConfirm: "Delete all",
  deleted: "All data deleted",
  about: "About",
  version: "Minutebook {{version}}",
  aboutText:
    "Minutebook only records the time you enter. It promises no learning results. Your data stays on this device.",
} as const;
