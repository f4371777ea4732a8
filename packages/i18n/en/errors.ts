export const errors = {
  nameRequired: "Enter a name",
  nameTooLong: "Use 30 characters or fewer",
  nameConflict: "You already have a subject called {{emoji}} {{name}}",
  emojiInvalid: "Choose one emoji",
  subjectRequired: "Choose a subject",
  minutesInvalid: "Enter whole minutes from 1 to 1440",
  dayCapExceeded: "A day has only 1440 minutes",
  noteTooLong: "Use 140 characters or fewer",
  dateInvalid: "That date does not exist",
  dateTooEarly: "Choose a date from the year 2000 on",
  dateInFuture: "Choose today or an earlier date",
  saveFailed: "Could not save, try again",
  retry: "Try again",
  unreadable: {
    title: "Your logs could not be opened",
    message:
      "Nothing has been changed or deleted. Check that your phone has free space, then try again.",
  },
  unsupportedSchema: {
    title: "Your logs need a newer Minutebook",
    message:
      "They were saved by a later version and have not been changed. Update the app, then try again.",
  },
  renderFailed: {
    title: "Something went wrong",
    message: "This screen could not be shown. Everything you saved is still there.",
  },
} as const;
