import fc from "fast-check";
import { expect, test } from "vitest";

import { logsArbitrary } from "../../../test/arbitraries";
import { buildLog, buildSubject } from "../../../test/builders";
import { recountMinutes } from "../../../test/referenceModel";
import { createLogIndex } from "../log/logIndex";
import { rankSubjects } from "./ranking";

const SUBJECT_IDS = ["math", "english", "biology"];

function buildRanking(orderedIds, logs) {
  const subjects = SUBJECT_IDS.map((id) => buildSubject({ id, sortOrder: orderedIds.indexOf(id) }));
  return rankSubjects(subjects, createLogIndex(logs).days).map(({ subject, minutes, percent }) => ({
    id: subject.id,
    minutes,
    percent,
  }));
}

test.each([
  { minutes: [120, 60], expected: [67, 33] },
  { minutes: [171, 29], expected: [86, 15] },
  { minutes: [60, 60, 60], expected: [33, 33, 33] },
  { minutes: [999, 1], expected: [100, 0] },
])("$minutes minutes give the percentages $expected", ({ minutes, expected }) => {
  const logs = minutes.map((value, index) =>
    buildLog({ subjectId: SUBJECT_IDS[index], minutes: value }),
  );
  expect(buildRanking(SUBJECT_IDS, logs).map((entry) => entry.percent)).toEqual(expected);
});

test("ties follow sortOrder", () => {
  const logs = SUBJECT_IDS.map((subjectId) => buildLog({ subjectId }));
  const orderedIds = ["biology", "math", "english"];
  expect(buildRanking(orderedIds, logs).map((entry) => entry.id)).toEqual(orderedIds);
});

test("the ranking equals a naive recount in integer arithmetic", () => {
  fc.assert(
    fc.property(
      logsArbitrary,
      fc.shuffledSubarray(SUBJECT_IDS, { minLength: 3 }),
      (logs, orderedIds) => {
        const total = BigInt(recountMinutes(logs));
        const expected = orderedIds
          .map((id) => ({ id, minutes: recountMinutes(logs, (log) => log.subjectId === id) }))
          .filter((entry) => entry.minutes > 0)
          .map((entry) => ({
            ...entry,
            percent: Number((BigInt(entry.minutes) * 200n + total) / (2n * total)),
          }))
          .sort((first, second) => second.minutes - first.minutes);
        expect(buildRanking(orderedIds, logs)).toEqual(expected);
      },
    ),
  );
});
