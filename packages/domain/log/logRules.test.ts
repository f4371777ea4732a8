import { describe, expect, test } from "vitest";

import { buildLog, buildLogFields, TODAY } from "../../../test/builders";
import { createLogIndex } from "./logIndex";
import { validateLog } from "./logRules";

describe("on a day with 1400 and 40 minutes", () => {
  const editedLog = buildLog({ minutes: 40 });
  const otherDayLog = buildLog({ date: "2026-06-09" });
  const logIndex = createLogIndex([buildLog({ minutes: 1400 }), editedLog, otherDayLog]);
  const context = { logIndex, today: TODAY, editedLog };

  test("an edit does not count its previous minutes", () => {
    expect(validateLog(buildLogFields({ minutes: 39 }), context)).toBeUndefined();
  });

  test("an edit over the cap reports the remaining minutes", () => {
    expect(validateLog(buildLogFields({ minutes: 41 }), context)).toEqual({
      code: "dayCapExceeded",
      remainingMinutes: 40,
    });
  });

  test("a move is validated against the target day", () => {
    expect(validateLog(buildLogFields(), { ...context, editedLog: otherDayLog })).toEqual({
      code: "dayCapExceeded",
      remainingMinutes: 0,
    });
  });
});

test.each([
  ["2026-06-11", "dateInFuture"],
  ["1999-12-31", "dateTooEarly"],
  ["2026-02-30", "dateInvalid"],
  ["2000-01-01", undefined],
])("a new log dated %s gives the error code %s", (date, expectedCode) => {
  const violation = validateLog(buildLogFields({ date }), {
    logIndex: createLogIndex([]),
    today: TODAY,
  });
  expect(violation?.code).toBe(expectedCode);
});

test("a log dated after today can be edited on its own date", () => {
  const editedLog = buildLog({ date: "2026-06-11" });
  const context = { logIndex: createLogIndex([editedLog]), today: TODAY, editedLog };
  expect(validateLog({ ...editedLog, minutes: 50 }, context)).toBeUndefined();
});
