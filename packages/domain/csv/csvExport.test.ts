import fc from "fast-check";
import { expect, test } from "vitest";

import { buildLog, buildSubject, MATH } from "../../../test/builders";
import { CSV_HEADER, previewImport } from "../../../test/csvImport";
import { createLogIndex, listLogs } from "../log/logIndex";
import { logSchema } from "../log/logSchema";
import { toNameKey } from "../subject/subjectName";
import { subjectSchema } from "../subject/subjectSchema";
import { serializeLogs } from "./csvExport";

function listDataLines(logs) {
  return serializeLogs([MATH], createLogIndex(logs)).split("\r\n").slice(1, -1);
}

test("writes a byte order mark, CRLF and doubled quotes", () => {
  const logIndex = createLogIndex([buildLog({ minutes: 45, note: 'ch. 3, "review"' })]);
  expect(serializeLogs([buildSubject({ name: "数学" })], logIndex)).toBe(
    `\uFEFF${CSV_HEADER}\r\n2026-06-10,数学,📐,45,"ch. 3, ""review"""\r\n`,
  );
});

test("sorts by date and then by creation", () => {
  const first = buildLog({ minutes: 2 });
  const second = buildLog({ minutes: 3 });
  const backdated = buildLog({ minutes: 1, date: "2026-06-01" });
  expect(listDataLines([second, first, backdated])).toEqual([
    "2026-06-01,Math,📐,1,",
    "2026-06-10,Math,📐,2,",
    "2026-06-10,Math,📐,3,",
  ]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["- ch 3", "'- ch 3"],
  ["'=x", "''=x"],
  ["@home", "'@home"],
  ["'tis", "'tis"],
])("writes the note %s as %s", (note, expected) => {
  expect(listDataLines([buildLog({ note })])).toEqual([`2026-06-10,Math,📐,30,${expected}`]);
});

const SYNTAX_FRAGMENTS = [
  ...`,;"'=-+@| \t\n\r\u0000\uFEFF\u2028`,
  ', "',
  "date",
  "minutes",
  "Total",
  "(No project)",
  "2026-06-01",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SYNTAX_FRAGMENTS),
    fc.string({ unit: "grapheme", maxLength: 1 }),
  ),
});

const subjectsArbitrary = fc.uniqueArray(
  fc
    .record({ name: textArbitrary, emoji: fc.constantFrom("📐", "👩🏽‍🔬", "🇯🇵", "#️⃣", "✏️") })
    .map((input) => subjectSchema.safeParse({ ...MATH, ...input }).data)
    .filter(Boolean),
  { minLength: 1, maxLength: 4, selector: ({ name }) => toNameKey(name) },
);

const logInputArbitrary = fc.record({
  minutes: fc.integer({ min: 1, max: 120 }).map(String),
  date: fc.constantFrom("2000-01-01", "2024-02-29", "2026-06-10"),
  note: textArbitrary,
});

test("export then import preserves every log, for any text that the forms accept", () => {
  fc.assert(
    fc.property(
      subjectsArbitrary,
      fc.array(logInputArbitrary, { minLength: 1, maxLength: 12 }),
      (subjectFields, inputs) => {
        const subjects = subjectFields.map((fields, index) =>
          buildSubject({ ...fields, id: String(index) }),
        );
        const logs = inputs.map((input, index) =>
          buildLog(logSchema.parse({ ...input, subjectId: String(index % subjects.length) })),
        );
        const logIndex = createLogIndex(logs);
        const expected = listLogs(logIndex).map(({ date, subjectId, minutes, note }) => [
          date,
          subjects[subjectId].name,
          subjects[subjectId].emoji,
          minutes,
          note,
        ]);

        expect(previewImport(serializeLogs(subjects, logIndex)).rows).toEqual(expected);
      },
    ),
    { numRuns: 2000 },
  );
});
