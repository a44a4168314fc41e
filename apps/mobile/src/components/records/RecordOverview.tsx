import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RecordActions } from './RecordActions';
import { RecordFields } from './RecordFields';
import { RecordHeading } from './RecordHeading';
import { useFormatters } from '../../hooks/useLocale';
import type { TypedRecord } from '../../hooks/useTypedRecord';
import { getRecordTitle } from '../../lib/records';
import type { WorkType } from '../../navigation/types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { SourceMeeting } from '../tasks/SourceMeeting';

type Props = TypedRecord<WorkType>;

/** The part of Record Detail above the related records. */
export function RecordOverview(typedRecord: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { type, record } = typedRecord;

  return (
    <View style={styles.overview}>
      <RecordHeading
        type={type}
        title={getRecordTitle(record)}
        subtitle={t('records.updatedAt', { when: formatDateTime(record.updatedAt) })}
      />
      <RecordActions {...typedRecord} />
      <RecordFields {...typedRecord} />
      {record.notes ? (
        <Section title={t('records.fields.notes')}>
          <Card>
            <AppText selectable>{record.notes}</AppText>
          </Card>
        </Section>
      ) : null}
      {type === 'task' && <SourceMeeting task={record} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { gap: theme.spacing.md },
}));
