import { expect, test } from "vitest";

import { buildSubject, MATH } from "../../../test/builders";
import { findNameConflict } from "./subjectName";

test.each([
  ["Économie", "économie"],
  ["Économie", "E\u0301conomie"],
  ["Math", "ＭＡＴＨ"],
  ["Straße", "STRASSE"],
  ["λόγος", "λόγοσ"],
])("%s conflicts with %s", (storedName, name) => {
  const storedSubject = buildSubject({ name: storedName });
  expect(findNameConflict([storedSubject], buildSubject({ id: "new", name }))).toBe(storedSubject);
});

test("an archived subject does not reserve its name", () => {
  expect(
    findNameConflict([buildSubject({ archived: true })], buildSubject({ id: "new" })),
  ).toBeUndefined();
});

test("a subject does not conflict with itself", () => {
  expect(findNameConflict([MATH], { ...MATH, name: "MATH" })).toBeUndefined();
});
