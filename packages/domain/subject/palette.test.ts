import { expect, test } from "vitest";

import { pickNextColor, SUBJECT_COLORS } from "./palette";

const [blue, orange, green] = SUBJECT_COLORS;

test("picks the first unused color", () => {
  expect(pickNextColor([{ color: blue }, { color: green }])).toBe(orange);
});

test("picks the least-used color when all are in use", () => {
  expect(pickNextColor([...SUBJECT_COLORS, blue].map((color) => ({ color })))).toBe(orange);
});
