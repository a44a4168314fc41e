import type { TFunction } from 'i18next';

import { joinDetails, type Formatters } from './formatters';
import { selectMeetingChildren } from '../lib/meetings';
import { sortSteps } from '../lib/nextSteps';
import type { Records } from '../lib/records';
import { groupSummaryLines } from '../lib/summaries';

/** Returns plain text for other people, so it has no relative dates and no dismissed steps. */
export function formatMeetingNotes(
  t: TFunction,
  { formatDate }: Formatters,
  records: Records,
  meetingId: string,
): string {
  const [summary] = selectMeetingChildren(records.summary, meetingId);
  const sections = groupSummaryLines(summary?.lines ?? []).map(({ kind, lines }) =>
    formatList(
      t(`review.summary.${kind}`),
      lines.map((line) => line.text),
    ),
  );
  const stepTexts = sortSteps(selectMeetingChildren(records.next_step, meetingId))
    .filter((step) => step.state !== 'dismissed')
    .map(({ title, assigneeContactId, suggestedDue }) =>
      joinDetails(
        title,
        assigneeContactId && records.contact.get(assigneeContactId)?.fullName,
        suggestedDue && formatDate(suggestedDue),
      ),
    );
  if (stepTexts.length > 0) sections.push(formatList(t('review.tabs.steps'), stepTexts));
  return sections.join('\n\n');
}

function formatList(heading: string, items: string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}
