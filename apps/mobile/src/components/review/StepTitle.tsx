import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { NextStep } from '../../api/types';
import type { StepReview } from '../../hooks/useStepReview';
import { useToast } from '../../hooks/useToast';
import { MAX_TITLE_LENGTH } from '../../lib/fieldSchemas';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InputBox } from '../InputBox';
import { Touchable } from '../Touchable';

type Props = { step: NextStep; review: StepReview };

/** Turns into an input when tapped. */
export function StepTitle({ step, review }: Props) {
  const { t } = useTranslation();
  const { runWithErrorToast } = useToast();
  const draft = review.titleDrafts[step.id];

  if (draft === undefined) {
    return (
      <Touchable
        aria-label={t('review.steps.editTitle', { title: step.title })}
        onPress={() => review.editTitle(step, step.title)}
        style={styles.title}
      >
        <AppText variant="strong">
          {step.title}&nbsp;&nbsp;
          <Icon name="create-outline" size={14} color="textSecondary" />
        </AppText>
      </Touchable>
    );
  }

  return (
    <InputBox
      aria-label={t('review.steps.title')}
      value={draft}
      maxLength={MAX_TITLE_LENGTH}
      returnKeyType="done"
      autoFocus
      onChangeText={(title) => review.editTitle(step, title)}
      onBlur={() => runWithErrorToast(() => review.saveTitle(step))}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { justifyContent: 'center', paddingVertical: theme.spacing.xs },
}));
