import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Task } from '../../api/types';
import { useRecord } from '../../hooks/useRecords';
import { CardList } from '../CardList';
import { MeetingListItem } from '../meetings/MeetingListItem';
import { StepQuote } from '../review/StepQuote';
import { Section } from '../Section';

type Props = { task: Task };

/** The meeting whose next step became task, with the words that were said. */
export function SourceMeeting({ task }: Props) {
  const { t } = useTranslation();
  const step = useRecord('next_step', task.sourceStepId);
  const meeting = useRecord('meeting', step?.meetingId);
  if (!step || !meeting) return null;

  return (
    <Section title={t('tasks.sourceMeeting')}>
      <CardList>
        <MeetingListItem meeting={meeting} />
        {step.quote !== null && (
          <View style={styles.quote}>
            <StepQuote step={step} />
          </View>
        )}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  quote: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
}));
