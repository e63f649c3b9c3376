/**
 * `toLowerCase` writes it at the end of a word, which a search prefix is not.
 */
const GREEK_FINAL_SIGMA = /ς/g;

/**
 * Removes case, accents, curly quotes and repeated spaces, for searching and
 * matching.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(GREEK_FINAL_SIGMA, 'σ')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tags that differ only in case, spacing or kind of dash share one key. */
export function normalizeIdTag(idTag: string): string {
  return normalizeText(idTag)
    .replace(/[\s\u200b]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Pads numbers so that "Section 2" sorts before "Section 10". */
export function toSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, (digits) =>
    digits.padStart(8, '0'),
  );
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
