import { sortItems } from './collections';
import { foldText } from './text';

// These keep the match within the lines that a list row shows on a small phone.
const MAX_SNIPPET_LENGTH = 80;
const LEADING_CONTEXT_LENGTH = 30;

const NON_ASCII_CHARACTERS = /[^ -~]/gu;
const REGEXP_SYNTAX_CHARACTERS = /[\\^$.*+?()[\]{}|]/g;

type TextPart = { text: string; isMatch: boolean };

/** Splits source at the occurrences of terms, which come from splitSearchTerms. */
export function splitAtMatches(source: string, terms: string[]): TextPart[] {
  const text = source.normalize('NFC');
  const parts: TextPart[] = [];
  let offset = 0;
  for (const match of findMatches(text, terms)) {
    const endOffset = match.index + match[0].length;
    parts.push({ text: text.slice(offset, match.index), isMatch: false });
    parts.push({ text: text.slice(match.index, endOffset), isMatch: true });
    offset = endOffset;
  }
  parts.push({ text: text.slice(offset), isMatch: false });
  return parts.filter((part) => part.text !== '');
}

/** Returns the words of source around the first of terms in it, or its start if it has none. */
export function buildSnippet(source: string, terms: string[]): string {
  const text = source.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (text.length <= MAX_SNIPPET_LENGTH) return text;

  const [firstMatch] = findMatches(text, terms);
  const matchOffset = firstMatch?.index ?? 0;
  const startOffset = findSnippetStart(text, matchOffset);
  const endOffset = findSnippetEnd(text, matchOffset, startOffset + MAX_SNIPPET_LENGTH);
  const prefix = startOffset > 0 ? '…' : '';
  const suffix = endOffset < text.length ? '…' : '';
  return prefix + text.slice(startOffset, endOffset) + suffix;
}

function findSnippetStart(text: string, matchOffset: number): number {
  if (matchOffset <= LEADING_CONTEXT_LENGTH) return 0;
  const spaceOffset = text.indexOf(' ', matchOffset - LEADING_CONTEXT_LENGTH);
  return spaceOffset === -1 ? matchOffset : Math.min(spaceOffset + 1, matchOffset);
}

function findSnippetEnd(text: string, matchOffset: number, maxOffset: number): number {
  if (maxOffset >= text.length) return text.length;
  const spaceOffset = text.lastIndexOf(' ', maxOffset);
  return spaceOffset > matchOffset ? spaceOffset : maxOffset;
}

function findMatches(text: string, terms: string[]): Iterable<RegExpExecArray> {
  if (terms.length === 0) return [];
  const alternatives = sortItems(terms, (term) => term.length, 'descending').map((term) =>
    term.normalize('NFC').replace(REGEXP_SYNTAX_CHARACTERS, '\\$&'),
  );
  return foldKeepingOffsets(text).matchAll(new RegExp(alternatives.join('|'), 'g'));
}

/** Like foldText, but skips characters whose length would change, so offsets also apply to text. */
function foldKeepingOffsets(text: string): string {
  return text
    .replace(NON_ASCII_CHARACTERS, (character) => {
      const foldedCharacter = foldText(character);
      return foldedCharacter.length === character.length ? foldedCharacter : character;
    })
    .toLowerCase();
}
