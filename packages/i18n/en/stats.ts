export const stats = {
  period: "Range",
  periods: {
    thisWeek: "This week",
    lastWeek: "Last week",
    thisMonth: "This month",
    allTime: "All time",
  },
  empty: {
    thisWeek: "No study logged this week",
    lastWeek: "No study logged last week",
    thisMonth: "No study logged this month",
    allTime: "No study logged yet",
  },
  emptyHint: "Your subjects are ranked here by the time you log.",
  summary_one: "{{count}} study day · {{average}} per study day",
  summary_other: "{{count}} study days · {{average}} per study day",
  showLogs: "Shows its logs",
  studyDays: "Study days",
  underOneHour: "Under 1 h",
  fromHours: "{{hours}} h+",
} as const;
