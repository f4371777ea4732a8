export type WidgetStore = {
  /** Replaces the value that the widget reads, and asks the widget to redraw. */
  writeTimeline(timelineJson: string): Promise<void>;
};

/** Calls `listener` when a widget tap activates the running app. Returns the unsubscribe function. */
export type SubscribeToWidgetTaps = (listener: () => void) => () => void;
