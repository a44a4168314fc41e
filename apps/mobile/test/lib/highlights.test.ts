import fc from 'fast-check';

import { buildSnippet, splitAtMatches } from '../../src/lib/highlights';
import { splitSearchTerms } from '../../src/lib/text';

describe('splitAtMatches', () => {
  it.each([
    ['João Muñoz', 'munoz joao', ['João', 'Muñoz']],
    ['Reunia\u0303o', 'niao', ['nião']],
    ['🙂 İzmir', 'izmir', ['İzmir']],
    ['It’s 100% (net)', "it's (net)", ['It’s', '(net)']],
    ['Proposal', 'pro proposal', ['Proposal']],
    ['회의 notes', '회의', ['회의']],
    ['Proposal', '', []],
  ])('marks in %j the matches of %j', (text, query, expectedMatches) => {
    const matches = splitAtMatches(text, splitSearchTerms(query)).filter((part) => part.isMatch);

    expect(matches.map((part) => part.text)).toEqual(expectedMatches);
  });

  it('preserves any text for any query', () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        const parts = splitAtMatches(prefix + query, splitSearchTerms(query));

        expect(parts.map((part) => part.text).join('')).toBe((prefix + query).normalize('NFC'));
      }),
    );
  });
});

describe('buildSnippet', () => {
  it('returns a short text as one line', () => {
    expect(buildSnippet('First line\n\nsecond line', ['second'])).toBe('First line second line');
  });

  it('cuts a long text at the words around the match', () => {
    const text = `${'before '.repeat(50)}reunião${' after'.repeat(50)}`;

    expect(buildSnippet(text, ['reuniao'])).toMatch(/^…(before ){1,4}reunião( after)+…$/);
  });

  it('contains the match wherever it is', () => {
    const anyText = fc.string({ maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(anyText, anyText, (prefix, suffix) => {
        expect(buildSnippet(`${prefix}Muñoz${suffix}`, ['munoz'])).toContain('Muñoz');
      }),
    );
  });
});
