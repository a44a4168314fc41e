import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { StepAssigneeChip } from './StepAssigneeChip';
import { StepDueChip } from './StepDueChip';
import { StepQuote } from './StepQuote';
import { StepTitle } from './StepTitle';
import type { NextStep } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import type { StepReview } from '../../hooks/useStepReview';
import { useToast } from '../../hooks/useToast';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { ChipRow } from '../ChipRow';
import { IconButton } from '../IconButton';

type Props = { step: NextStep; review: StepReview; onPlay: (startMs: number) => void };

/** A pending step. */
export function StepCard({ step, review, onPlay }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const { showUndo } = useToast();

  function dismissStep(): void {
    review.saveTitle(step);
    updateRecord('next_step', step.id, { state: 'dismissed' });
    showUndo(t('review.steps.dismissed'), () =>
      updateRecord('next_step', step.id, { state: 'pending' }),
    );
  }

  return (
    <Card style={styles.card}>
      <Checkbox
        label={step.title}
        isChecked={review.checkedSteps.includes(step)}
        onToggle={() => review.toggleStep(step)}
      />
      <View style={styles.stretched}>
        <View style={styles.header}>
          <View style={styles.stretched}>
            <StepTitle step={step} review={review} />
          </View>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('review.steps.dismiss', { title: step.title })}
            onPress={dismissStep}
          />
        </View>
        <View style={styles.details}>
          <ChipRow>
            <StepDueChip step={step} />
            <StepAssigneeChip step={step} />
          </ChipRow>
          <StepQuote step={step} onPlay={onPlay} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: theme.spacing.xs,
    paddingRight: theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
  },
  stretched: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  details: { paddingRight: theme.spacing.md },
}));
