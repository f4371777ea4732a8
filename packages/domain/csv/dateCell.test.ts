import { expect, test } from "vitest";

import { analyzeDateOrder, parseDateCell } from "./dateCell";

test.each([
  "2026-06-10",
  "2026/6/10",
  "2026.06.10",
  "20260610",
  "2026年6月10日",
  "２０２６-０６-１０",
  "2026-06-10 09:00:00",
  "2026-06-10T23:30:00-07:00",
  "10/06/2026",
  "10.6.26",
  "10 Jun 2026",
  "10-JUN-26",
  "Wednesday, June 10th, 2026",
  "Jun 10, 2026 at 9:00 PM",
  "46183",
])("parses %s", (cell) => {
  expect(parseDateCell(cell, "dayFirst")).toBe("2026-06-10");
});

test.each(["2026-02-30", "10/06", "June 2026", "45", "1:05:00", "Math", ""])(
  "rejects %j",
  (cell) => {
    expect(parseDateCell(cell, "dayFirst")).toBeUndefined();
  },
);

test.each([
  [["03/04/2023", "14/04/2023"], "dayFirst"],
  [["03/04/2023", "4/14/2023"], "monthFirst"],
  [["03/04/2023", "14/04/2023", "99/99/2023"], "dayFirst"],
])("%j determine the order %s", (cells, expected) => {
  expect(analyzeDateOrder(cells)).toEqual({ orders: [expected], ambiguousCell: undefined });
});

test.each([[["03/04/2023"]], [["14/04/2023", "04/14/2023"]], [["26/06/10"]]])(
  "%j are ambiguous",
  (cells) => {
    expect(analyzeDateOrder(cells).ambiguousCell).toBe(cells[0]);
  },
);

test("a date with equal day and month is not ambiguous", () => {
  expect(analyzeDateOrder(["04/04/2023"]).ambiguousCell).toBeUndefined();
});
