import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HubFigures } from './HubFigures';
import { useClock, useFormatters } from '../../hooks/useLocale';
import type { TypedRecord } from '../../hooks/useTypedRecord';
import { joinDetails } from '../../i18n/formatters';
import { getCalendarDate } from '../../lib/dates';
import type { RelatedRecords } from '../../lib/relatedRecords';
import { Icon } from '../Icon';
import { RecordHeading } from '../records/RecordHeading';
import { Touchable } from '../Touchable';

type Props = TypedRecord<'project' | 'company'> & {
  related: RelatedRecords;
  onOpenDetails: () => void;
};

export function HubHeader({ type, record, related, onOpenDetails }: Props) {
  const { t } = useTranslation();
  const { now, timeZone } = useClock();
  const { formatDate } = useFormatters();

  function getSubtitle(): string {
    if (type === 'project') {
      return joinDetails(
        t(`records.projectStatus.${record.status}`),
        record.dueDate && t('records.dueOn', { date: formatDate(record.dueDate) }),
      );
    }
    // The meetings are ordered latest first.
    const lastMeeting = related.meeting.find((meeting) => meeting.startsAt < now);
    const lastDate = lastMeeting && getCalendarDate(lastMeeting.startsAt, timeZone);
    return joinDetails(record.domain, lastDate && t('hub.lastMet', { date: formatDate(lastDate) }));
  }

  return (
    <View style={styles.header}>
      <Touchable accessibilityHint={t('hub.details')} onPress={onOpenDetails} style={styles.link}>
        <View style={styles.heading}>
          <RecordHeading type={type} title={record.name} subtitle={getSubtitle()} />
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <HubFigures related={related} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  heading: { flex: 1 },
}));
