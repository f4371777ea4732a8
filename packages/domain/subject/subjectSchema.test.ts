import { expect, test } from "vitest";

import { MATH } from "../../../test/builders";
import { subjectSchema } from "./subjectSchema";

test("trims the name", () => {
  expect(subjectSchema.parse({ ...MATH, name: "  Math " }).name).toBe("Math");
});

test("accepts a name of 30 multi-code-point graphemes", () => {
  expect(subjectSchema.safeParse({ ...MATH, name: "👩🏽‍🔬".repeat(30) }).success).toBe(true);
});

test.each([
  [{ name: "   " }, "nameRequired"],
  [{ name: "a".repeat(31) }, "nameTooLong"],
  [{ emoji: "A" }, "emojiInvalid"],
])("rejects %j with %s", (overrides, expectedCode) => {
  expect(subjectSchema.safeParse({ ...MATH, ...overrides }).error.issues[0].message).toBe(
    expectedCode,
  );
});

test("rejects a color outside the palette", () => {
  expect(subjectSchema.safeParse({ ...MATH, color: "#000000" }).success).toBe(false);
});
