import { truncateGraphemes } from "@minutebook/domain/text/graphemes";

const MAX_EXCERPT_LENGTH = 40;

/** Returns the start of a file's cell, which can be arbitrarily long. */
export function getCellExcerpt(cell: string): string {
  const excerpt = truncateGraphemes(cell, MAX_EXCERPT_LENGTH);
  return excerpt === cell ? cell : `${excerpt}…`;
}
