import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConvertedStepItem } from './ConvertedStepItem';
import { DismissedSteps } from './DismissedSteps';
import { StepCard } from './StepCard';
import { useSession } from '../../hooks/useAccount';
import type { StepReview } from '../../hooks/useStepReview';
import { titleSchema } from '../../lib/fieldSchemas';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { FormContent } from '../forms/FormContent';
import { StatusMessage } from '../StatusMessage';
import { TextSheet } from '../TextSheet';

type Props = { meetingId: string; review: StepReview; onPlay: (startMs: number) => void };

export function StepsTab({ meetingId, review, onPlay }: Props) {
  const { t } = useTranslation();
  const { createRecord } = useSession();
  const [isAdding, setIsAdding] = useState(false);
  const activeSteps = review.steps.filter((step) => step.state !== 'dismissed');
  const dismissedSteps = review.steps.filter((step) => step.state === 'dismissed');

  return (
    <FormContent>
      {activeSteps.map((step) =>
        step.state === 'pending' ? (
          <StepCard key={step.id} step={step} review={review} onPlay={onPlay} />
        ) : (
          <CardList key={step.id}>
            <ConvertedStepItem step={step} />
          </CardList>
        ),
      )}
      {activeSteps.length === 0 && (
        <StatusMessage
          icon="checkbox-outline"
          title={t('review.steps.emptyTitle')}
          message={t('review.steps.emptyMessage')}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('review.steps.add')}
        onPress={() => setIsAdding(true)}
      />
      {dismissedSteps.length > 0 && <DismissedSteps steps={dismissedSteps} />}
      {isAdding && (
        <TextSheet
          title={t('review.steps.add')}
          label={t('records.fields.title')}
          schema={titleSchema}
          onSave={(title) => createRecord('next_step', { meetingId, title })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FormContent>
  );
}
