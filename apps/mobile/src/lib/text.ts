const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Phone keyboards type these for an apostrophe.
const CURLY_APOSTROPHES = /[‘’]/g;

/** Returns text in lower case and without accents, as the server's fold_text does. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function containsAllTerms(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
