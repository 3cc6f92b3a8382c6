const DEVANAGARI_ZERO = 0x0966;

/** Folds the differences that typing introduces: case, spacing, punctuation, normalisation form and digit script. */
export function normalizeSearchText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0966-\u096f]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
      // Hindi keyboards give anusvara and chandrabindu interchangeably (गांव, गाँव).
      .replace(/\u0901/g, '\u0902')
      // Latin accents, the nukta and zero-width joiners are often left out.
      .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d/g, '')
      .replace(/[\s.,'()-]/g, '')
  );
}

/** Returns whether any of `texts` contains `searchText`. An empty `searchText` matches everything. */
export function matchesSearch(texts: (string | null)[], searchText: string): boolean {
  const normalizedSearchText = normalizeSearchText(searchText);
  return texts.some((text) => normalizeSearchText(text ?? '').includes(normalizedSearchText));
}
