import { graphemeSegments } from "unicode-segmenter/grapheme";

// Hermes has no Intl.Segmenter, so phones always use unicode-segmenter.
const builtInSegmenter = Intl.Segmenter ? new Intl.Segmenter() : undefined;

function segmentText(text: string): Iterable<{ segment: string; index: number }> {
  return builtInSegmenter ? builtInSegmenter.segment(text) : graphemeSegments(text);
}

export function splitGraphemes(text: string): string[] {
  return Array.from(segmentText(text), ({ segment }) => segment);
}

export function countGraphemes(text: string): number {
  return splitGraphemes(text).length;
}

/** Returns the first `limit` graphemes of `text`. */
export function truncateGraphemes(text: string, limit: number): string {
  // A grapheme is at least one code unit, so short text needs no segmentation.
  if (text.length <= limit) return text;
  let graphemeCount = 0;
  for (const { index } of segmentText(text)) {
    if (graphemeCount === limit) return text.slice(0, index);
    graphemeCount += 1;
  }
  return text;
}

export function fitsGraphemeLimit(text: string, limit: number): boolean {
  return truncateGraphemes(text, limit) === text;
}
