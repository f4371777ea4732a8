import { expect, test } from "vitest";

import { findInsertedEmoji, isSingleEmoji } from "./emoji";

test.each(["📐", "👩🏽‍🔬", "🇯🇵", "1️⃣", "✏️"])("accepts %s without Intl.Segmenter", (text) => {
  expect(isSingleEmoji(text)).toBe(true);
});

test.each(["A", "1", "#", "", "数", "📐📖", "📐A", "\u{1F1EF}"])("rejects %j", (text) => {
  expect(isSingleEmoji(text)).toBe(false);
});

test.each([
  ["📐", "📐👩🏽‍🔬", "👩🏽‍🔬"],
  ["📐", "🇯🇵📐", "🇯🇵"],
  ["📐", "📐📐", "📐"],
  ["📐", "📐えん", undefined],
  ["📐えんぴつ", "📐✏️", "✏️"],
  ["📐", "", undefined],
])("an edit from %j to %j inserts %j", (previousText, text, expected) => {
  expect(findInsertedEmoji(previousText, text)).toBe(expected);
});
