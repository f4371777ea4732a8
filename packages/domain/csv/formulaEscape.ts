// Text that already starts with apostrophes gets one more, so unescaping is exact.
const FORMULA_PREFIX = /^'*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
}
