import { createLogIndex } from "@minutebook/domain/log/logIndex";
import { buildWidgetTimeline } from "@minutebook/domain/widget/widgetTimeline";
import { createI18n } from "@minutebook/i18n/createI18n";
import { createWidgetFormatter } from "@minutebook/i18n/widgetFormatter";

import { TODAY } from "./builders";

export function buildTestTimeline(logs, { today = TODAY, weekStart = "monday" } = {}) {
  const source = { logIndex: createLogIndex(logs), weekStart, updatedAt: `${today}T12:00:00.000Z` };
  return buildWidgetTimeline(source, today, createWidgetFormatter(createI18n().t));
}
