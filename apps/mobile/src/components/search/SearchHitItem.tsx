import { useTranslation } from 'react-i18next';

import { HighlightedText } from './HighlightedText';
import { useFormatters } from '../../hooks/useLocale';
import { useTypedRecord, type TypedRecord } from '../../hooks/useTypedRecord';
import { formatDeadline } from '../../i18n/deadlines';
import { formatElapsedTime } from '../../i18n/formatters';
import { buildSnippet } from '../../lib/highlights';
import { getRecordTitle } from '../../lib/records';
import type { SearchHit, SearchType } from '../../lib/searchIndex';
import { ListItem } from '../ListItem';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

type Props = { hit: SearchHit; terms: string[]; onPress: () => void };

export function SearchHitItem({ hit, terms, onPress }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const typedRecord = useTypedRecord(hit);
  if (!typedRecord) return null;

  /** Returns what distinguishes the hit from others with the same title. */
  function describeContext({ type, record }: TypedRecord<SearchType>): string | null {
    if (hit.startMs !== undefined) {
      return t('search.transcriptAt', { time: formatElapsedTime(hit.startMs) });
    }
    switch (type) {
      case 'task':
        return record.status === 'done'
          ? t('records.taskStatus.done')
          : formatDeadline(formatters, record);
      case 'meeting':
        return formatters.formatDateTime(record.startsAt);
      case 'project':
        return t(`records.projectStatus.${record.status}`);
      case 'deal':
        return t(`records.stage.${record.stage}`);
      case 'inbox_item':
        return formatters.formatDateTime(record.receivedAt);
      default:
        return null;
    }
  }

  const context = describeContext(typedRecord);
  const snippet = buildSnippet(hit.details, terms);
  const subtitle = snippet ? (
    <>
      {context && `${context}\n`}
      <HighlightedText text={snippet} terms={terms} />
    </>
  ) : (
    context
  );

  return (
    <ListItem
      title={<HighlightedText text={getRecordTitle(typedRecord.record)} terms={terms} />}
      subtitle={subtitle}
      leading={<Tile icon={RECORD_ICONS[hit.type]} />}
      onPress={onPress}
    />
  );
}
