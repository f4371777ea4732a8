import { readFileSync } from "node:fs";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { describe, expect, test } from "vitest";

import { APP_GROUP, WIDGET_TIMELINE_KEY, WIDGET_URL } from "../../apps/mobile/src/appIdentity";
import { COLOR_TOKENS } from "../../apps/mobile/src/theme/tokens";
import { buildTestTimeline } from "../widgetTimeline";
import {
  ANDROID_DIRECTORY,
  listCaptures,
  listFiles,
  readSources,
  SWIFT_DIRECTORY,
} from "./nativeFiles";

registerDynamicLanguage({ kotlin, swift });

const SNAPSHOT_KEYS = [
  "weekStartDate",
  "weekMinutes",
  "todayMinutes",
  "currentStreak",
  "dailyMinutes",
  "updatedAt",
];

const [emptyEntry] = buildTestTimeline([]);
const displayKeys = [...Object.keys(emptyEntry), ...Object.keys(emptyEntry.bars[0])].filter(
  (key) => !SNAPSHOT_KEYS.includes(key),
);

/** tree-sitter marks unexpected text as ERROR and inserts an empty node for a missing token. */
function listSyntaxErrors(node) {
  const isMissingToken = node.isLeaf() && node.text() === "";
  if (node.kind() === "ERROR" || isMissingToken)
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  return node.children().flatMap(listSyntaxErrors);
}

function listSwiftKeys(source) {
  const structBodies = listCaptures(source, /: Decodable \{([^}]*)\}/g).join("\n");
  return listCaptures(structBodies, /let (\w+):/g);
}

function listKotlinKeys(source) {
  return listCaptures(source, /\.get(?:String|Int|Boolean|JSONArray)\("(\w+)"\)/g);
}

describe.each([
  { language: "swift", directory: SWIFT_DIRECTORY, extension: ".swift", listKeys: listSwiftKeys },
  { language: "kotlin", directory: ANDROID_DIRECTORY, extension: ".kt", listKeys: listKotlinKeys },
])("$language", ({ language, directory, extension, listKeys }) => {
  const source = readSources(directory, extension);

  test("the parser detects an unclosed brace", () => {
    expect(listSyntaxErrors(parse(language, "class Broken {").root())).not.toEqual([]);
  });

  test.each(listFiles(directory, extension))("%s parses", (filePath) => {
    expect(listSyntaxErrors(parse(language, readFileSync(filePath, "utf8")).root())).toEqual([]);
  });

  test("reads exactly the display keys that TypeScript writes", () => {
    expect(listKeys(source).sort()).toEqual([...displayKeys].sort());
  });

  test.each(displayKeys.filter((key) => key.endsWith("Text")))(
    "the empty state has the app's %s",
    (key) => {
      expect(listCaptures(source, new RegExp(`${key}(?::| =) "(.*)"`, "g"))).toContain(
        emptyEntry[key],
      );
    },
  );

  test("opens the URL that the app listens for", () => {
    expect(source).toContain(`"${WIDGET_URL}"`);
  });
});

test.each([APP_GROUP, WIDGET_TIMELINE_KEY])(
  "Swift uses the storage identifier %s",
  (identifier) => {
    expect(readSources(SWIFT_DIRECTORY, ".swift")).toContain(`"${identifier}"`);
  },
);

test.each([
  ["values", COLOR_TOKENS.light],
  ["values-night", COLOR_TOKENS.dark],
])("Android's %s colors equal the theme tokens", (resourceDirectory, tokens) => {
  const xml = readFileSync(`${ANDROID_DIRECTORY}/res/${resourceDirectory}/colors.xml`, "utf8");
  const expected = ["card", "ink", "muted", "line", "accent"].map(
    (name) => `${name}/${tokens[name]}`,
  );
  expect(listCaptures(xml, /name="week_widget_(\w+)">(#\w+)/g)).toEqual(expected);
});
