import { expect, test } from "vitest";

import { buildLog } from "../../../test/builders";
import { createLogIndex } from "../log/logIndex";
import { buildHistoryRows } from "./historyRows";

const logIndex = createLogIndex([
  buildLog({ id: "a", date: "2026-06-09", minutes: 10, note: "Économie 100%" }),
  buildLog({ id: "b", minutes: 20 }),
  buildLog({ id: "c", minutes: 40, subjectId: "english", note: "Essay" }),
]);

function listRowKeys(filter, rowLimit = 100) {
  return buildHistoryRows(logIndex, { searchText: "", ...filter }, rowLimit).map((row) => row.key);
}

test("lists days and their logs newest first", () => {
  expect(listRowKeys({})).toEqual(["2026-06-10", "c", "b", "2026-06-09", "a"]);
});

test("a day total counts only the filtered logs", () => {
  const [header] = buildHistoryRows(logIndex, { subjectId: "math", searchText: "" }, 100);
  expect(header.minutes).toBe(20);
});

test.each(["éCONOMIE", " 100% ", "１００"])("the search %j matches a note", (searchText) => {
  expect(listRowKeys({ searchText })).toEqual(["2026-06-09", "a"]);
});

test("the row limit never splits a day", () => {
  expect(listRowKeys({}, 2)).toEqual(["2026-06-10", "c", "b"]);
});
