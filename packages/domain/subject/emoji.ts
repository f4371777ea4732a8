import { fitsGraphemeLimit, splitGraphemes } from "../text/graphemes";

export const DEFAULT_EMOJI = "📚";

const EMOJI_PREFIX =
  /^(?:\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]{2}|[0-9#*]\uFE0F?\u20E3)/u;

/** True for one grapheme that is a pictograph, flag, keycap or joined sequence. */
export function isSingleEmoji(text: string): boolean {
  return EMOJI_PREFIX.test(text) && fitsGraphemeLimit(text, 1);
}

/**
 * Returns the emoji that an edit inserted into `previousText`, on either side of
 * the existing one. Returns undefined for other edits, such as IME composition.
 */
export function findInsertedEmoji(previousText: string, text: string): string | undefined {
  const previousEmoji = splitGraphemes(previousText).filter(isSingleEmoji);
  const currentEmoji = splitGraphemes(text).filter(isSingleEmoji);
  const newEmoji = currentEmoji.findLast((emoji) => !previousEmoji.includes(emoji));
  const repeatedEmoji = currentEmoji[1];
  return newEmoji ?? repeatedEmoji;
}
