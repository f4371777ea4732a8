export const history = {
  allSubjects: "All",
  filter: "Filter by subject",
  search: "Search notes",
  closeSearch: "Close search",
  empty: "No logs yet",
  emptyHint: "Everything you log is listed here, newest first.",
  noMatches: "No matching logs",
  noMatchesHint: "Try another subject or other words.",
  emptyDay: "No study logged on this day",
  emptyDayHint: "You can still add time that you spent on it.",
} as const;
