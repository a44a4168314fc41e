import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from './LanguageSheet';
import type { Meeting } from '../../api/types';
import { useRetryProcessing } from '../../hooks/useRetryProcessing';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

type Props = { meeting: Meeting };

export function ProcessingFailureCard({ meeting }: Props) {
  const { t } = useTranslation();
  const { retryProcessing, isRetrying } = useRetryProcessing(meeting.id);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const reason = t(`meetings.failures.${meeting.failureReason ?? 'processing_error'}`);

  return (
    <Card>
      <AppText variant="heading">{t('meetings.processing.failedTitle')}</AppText>
      <Notice tone="error" message={`${reason} ${t('meetings.processing.audioIsSafe')}`} />
      <Button
        icon="refresh"
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={retryProcessing}
      />
      <Button
        variant="secondary"
        label={t('meetings.processing.otherLanguage')}
        isDisabled={isRetrying}
        onPress={() => setIsLanguageSheetOpen(true)}
      />
      {isLanguageSheetOpen && (
        <LanguageSheet
          language={meeting.language}
          onSelect={retryProcessing}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Card>
  );
}
