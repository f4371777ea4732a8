import { expect, test } from "vitest";

import { formatDateRange } from "./dateLabels";

test.each([
  ["2026-06-08", "2026-06-14", "Jun 8 – 14"],
  ["2026-06-29", "2026-07-05", "Jun 29 – Jul 5"],
  ["2025-06-09", "2025-06-15", "Jun 9 – 15, 2025"],
  ["2025-12-29", "2026-01-04", "Dec 29, 2025 – Jan 4, 2026"],
  ["2026-06-10", "2026-06-10", "Jun 10"],
])("formats %s to %s as %s", (start, end, expected) => {
  expect(formatDateRange({ start, end }, "2026-06-10")).toBe(expected);
});
