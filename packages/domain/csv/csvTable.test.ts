import fc from "fast-check";
import { expect, test } from "vitest";

import { CSV_HEADER, previewImport } from "../../../test/csvImport";

const FIRST_ROW = '2026-06-09,Math,📐,45,"ch. 3, ""review"""';
const SECOND_ROW = "2026-06-10,Total recall,📖,30,";
const CLEAN_FILE = [CSV_HEADER, FIRST_ROW, SECOND_ROW].join("\n");

test.each(
  Object.entries({
    "CR line endings": CLEAN_FILE.replaceAll("\n", "\r"),
    "mixed line endings": CLEAN_FILE.replace("\n", "\r\n"),
    "a separator hint": `sep=,\n${CLEAN_FILE}`,
    "metadata rows": `Study log\nExported,2026-06-10\n\n${CLEAN_FILE}`,
    "a totals row": `${CLEAN_FILE}\nTotal,,,75,`,
    "rows of separators": `${CLEAN_FILE}\n,,,,\n,,,,\n`,
    "a repeated header": [CSV_HEADER, FIRST_ROW, CSV_HEADER, SECOND_ROW].join("\n"),
    "the header sorted to the end": [FIRST_ROW, SECOND_ROW, CSV_HEADER].join("\n"),
    "semicolons under a title":
      'My log\r\n\r\nDate;Subject;Emoji;Minutes;Note\r\n2026-06-09;Math;📐;45;"ch. 3, ""review"""\r\n;;;;\r\n2026-06-10;Total recall;📖;30;\r\n',
    "spaces after separators":
      'date, subject, emoji, minutes, note\n2026-06-09, Math, 📐, 45, "ch. 3, ""review"""\n2026-06-10, Total recall, 📖, 30, ',
    "tabs, reordered and extra columns":
      'NOTE\tMood\tMINUTES\tEmoji\tSubject\tDate\nch. 3, "review"\tok\t45\t📐\tMath\t2026-06-09\n\tok\t30\t📖\tTotal recall\t2026-06-10',
  }),
)("a file with %s gives the clean file's rows", (_description, content) => {
  expect(previewImport(content)).toMatchObject({
    questions: [],
    plan: { skippedRows: [] },
    rows: [
      ["2026-06-09", "Math", "📐", 45, 'ch. 3, "review"'],
      ["2026-06-10", "Total recall", "📖", 30, null],
    ],
  });
});

test.each([
  ["an empty file", "", "noRows"],
  ["a header alone", CSV_HEADER, "noRows"],
  ["prose", "Dear diary\nToday I studied", "notTable"],
  ["Latin-1", Buffer.from("date,subject,minutes\n2026-06-10,Économie,30", "latin1"), "notUtf8"],
  ["UTF-16", Buffer.from(`\uFEFF${CLEAN_FILE}`, "utf16le"), "notUtf8"],
])("rejects %s", (_description, content, expectedCode) => {
  expect(previewImport(content).error.code).toBe(expectedCode);
});

test("rejects 200,001 data rows", () => {
  const content = `${CSV_HEADER}\n${`${SECOND_ROW}\n`.repeat(200_001)}`;
  expect(previewImport(content).error).toEqual({ code: "tooManyRows" });
});

test("names the line of an unclosed quote", () => {
  const content = `${CLEAN_FILE}\n2026-06-10,Math,📐,5,"open\n${SECOND_ROW}`;
  expect(previewImport(content).error).toEqual({ code: "unclosedQuote", line: 4 });
});

test("line numbers count empty lines and line breaks inside cells", () => {
  const content = `${CSV_HEADER}\n\n2026-06-10,Math,📐,5,"a\nb"\n2026-02-30,Math,📐,5,`;
  expect(previewImport(content).plan.skippedRows[0].line).toBe(5);
});

test("a damaged file gives a plan, a question or an error, and never throws", () => {
  const cleanBytes = [...Buffer.from(CLEAN_FILE.replace(/📐|📖/gu, ""))];
  const byteArbitrary = fc.oneof(fc.constantFrom(...Buffer.from(',;"\n\r\t\0 9')), fc.nat(140));
  const editArbitrary = fc.record({
    offset: fc.nat(cleanBytes.length),
    deleteCount: fc.nat(12),
    insertedBytes: fc.array(byteArbitrary, { maxLength: 3 }),
  });

  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 5 }), (edits) => {
      const bytes = [...cleanBytes];
      for (const { offset, deleteCount, insertedBytes } of edits)
        bytes.splice(offset, deleteCount, ...insertedBytes);
      const { plan, error, questions } = previewImport(Uint8Array.from(bytes));
      expect(plan ?? error ?? questions[0]).toBeDefined();
    }),
    { numRuns: 3000 },
  );
});
