const CONTROL_CHARACTER = /(?![\t\n])\p{Cc}/gu;
const SURROGATE_SEQUENCE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const NON_ASCII_DIGIT = /[\uFF10-\uFF19\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Returns text that SQLite and UTF-8 files store unchanged: LF line endings, no
 * control characters except tab and LF, no lone surrogates, no outer whitespace.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(SURROGATE_SEQUENCE, (match) => (match.length === 2 ? match : "\uFFFD"))
    .replace(CONTROL_CHARACTER, "")
    .trim();
}

/** Returns the NFKC, case-folded form of `text`, for comparison only. */
export function foldCase(text: string): string {
  // Hermes delegates normalize() to the operating system, which is slow across every note.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text.normalize("NFKC").toLowerCase().replaceAll("ß", "ss").replaceAll("ς", "σ");
}

/** Converts full-width, Arabic-Indic and Persian digits to ASCII digits. */
export function normalizeDigits(text: string): string {
  // Each of the three ranges starts at a code point that is a multiple of 16.
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}
