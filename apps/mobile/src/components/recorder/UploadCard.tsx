import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsOnline } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAudioDiscardConfirmation } from '../../hooks/useAudioDiscardConfirmation';
import { getUploadProgress } from '../../hooks/useMeetingStatus';
import { useRecording } from '../../hooks/useRecording';
import { needsUserAction, type Upload } from '../../sync/uploads';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { Icon } from '../Icon';

const ICONS = {
  waiting: { name: 'cloud-offline-outline', color: 'accent' },
  uploading: { name: 'cloud-upload-outline', color: 'accent' },
  recovered: { name: 'shield-checkmark-outline', color: 'success' },
  refused: { name: 'alert-circle-outline', color: 'danger' },
  empty: { name: 'mic-off-outline', color: 'danger' },
} as const;

type Props = { upload: Upload; subtitle?: string };

export function UploadCard({ upload, subtitle }: Props) {
  const { t } = useTranslation();
  const { retryUpload, discardUpload } = useRecording();
  const confirmDiscard = useAudioDiscardConfirmation();
  const { state, percent } = getUploadProgress(upload, useIsOnline());
  const { runAction: requestDiscard } = useAsyncAction(async () => {
    if (state === 'empty' || (await confirmDiscard())) await discardUpload(upload);
  });

  return (
    <Card>
      <View style={styles.header}>
        <Icon {...ICONS[state]} />
        <AppText variant="strong">{t(`recorder.upload.title.${state}`, { percent })}</AppText>
      </View>
      {subtitle ? <AppText variant="label">{subtitle}</AppText> : null}
      <AppText variant="detail" color="textSecondary">
        {t(`recorder.upload.message.${state}`)}
      </AppText>
      {needsUserAction(upload) && (
        <ButtonRow>
          <Button
            variant="danger"
            label={t('common.discard')}
            onPress={requestDiscard}
            isStretched
          />
          {state !== 'empty' && (
            <Button
              label={t(state === 'recovered' ? 'recorder.upload.send' : 'common.retry')}
              onPress={() => retryUpload(upload)}
              isStretched
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
