import { expect, test } from "vitest";

import { buildLog } from "../../../test/builders";
import { createLogIndex } from "./logIndex";
import { findLatestLog } from "./logQueries";

const todayLog = buildLog({ subjectId: "math" });
const backdatedLog = buildLog({ subjectId: "english", date: "2026-01-05" });
const logIndex = createLogIndex([todayLog, backdatedLog]);

test("the latest log is the last one created, whatever its date", () => {
  expect(findLatestLog(logIndex, ["math", "english"])).toBe(backdatedLog);
});

test("logs of other subjects are ignored", () => {
  expect(findLatestLog(logIndex, ["math"])).toBe(todayLog);
});
