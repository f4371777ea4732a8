export const widget = {
  caption: "this week",
  today: "Today {{today}}",
  spoken: "{{total}} this week. Today {{today}}. Current streak {{streak}}.",
} as const;
