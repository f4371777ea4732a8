import { expect, test } from "vitest";

import { createI18n } from "./createI18n";

const { t } = createI18n();

test("selects English plurals without Intl.PluralRules", () => {
  expect([0, 1, 2].map((count) => t("common.dayCount", { count }))).toEqual([
    "0 days",
    "1 day",
    "2 days",
  ]);
});

test.each(["R&D <1>", "{{name}}", "$t(common.save)", "$& $1"])(
  "interpolates the name %s literally",
  (name) => {
    expect(t("subjects.deleteTitle", { name })).toBe(`Delete ${name}?`);
  },
);
