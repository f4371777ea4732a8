import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const SWIFT_DIRECTORY = "apps/mobile/targets/widget";
export const ANDROID_DIRECTORY = "apps/mobile/modules/week-widget/android/src/main";

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join(directory, filePath));
}

/** Returns the concatenated text of all matching files. */
export function readSources(directory, extension) {
  return listFiles(directory, extension)
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");
}

/** Returns the capture groups of each match, joined by "/". */
export function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match.slice(1).join("/"));
}
