import type { Schemas } from '../api/types';

export type SummaryLine = Schemas['SummaryLine'];
type SummarySection = { kind: SummaryLine['kind']; lines: SummaryLine[] };

const LINE_KINDS: SummaryLine['kind'][] = ['key_point', 'decision', 'open_question'];

/** Returns the sections that have lines, in reading order. */
export function groupSummaryLines(lines: SummaryLine[]): SummarySection[] {
  return LINE_KINDS.map((kind) => ({
    kind,
    lines: lines.filter((line) => line.kind === kind),
  })).filter((section) => section.lines.length > 0);
}
