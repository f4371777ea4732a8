import { expect, test } from "vitest";

import { formatDuration } from "./duration";

test.each([
  [0, "0 min"],
  [59, "59 min"],
  [60, "1 h 00 min"],
  [125, "2 h 05 min"],
  [10_080, "168 h 00 min"],
])("formats %i minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
