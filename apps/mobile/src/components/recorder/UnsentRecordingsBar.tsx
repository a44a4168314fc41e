import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { UploadCard } from './UploadCard';
import { useFormatters } from '../../hooks/useLocale';
import { useRecordMap } from '../../hooks/useRecords';
import type { Upload } from '../../sync/uploads';
import { AppText } from '../AppText';
import { BannerButton } from '../BannerButton';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';

type Props = { message: string; uploads: Upload[] };

/** Opens the uploads in a sheet, because their meetings may no longer exist. */
export function UnsentRecordingsBar({ message, uploads }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const meetings = useRecordMap('meeting');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <BannerButton onPress={() => setIsOpen(true)}>
        <Icon name="alert-circle-outline" size={18} color="warning" />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        <AppText variant="label" color="accent">
          {t('recorder.upload.review')}
        </AppText>
      </BannerButton>
      {isOpen && (
        <Sheet title={t('recorder.upload.sheetTitle')} onClose={() => setIsOpen(false)}>
          <ScrollView>
            <View style={styles.cards}>
              {uploads.map((upload) => (
                <UploadCard
                  key={upload.id}
                  upload={upload}
                  subtitle={
                    meetings.get(upload.meetingId)?.title ?? formatDateTime(upload.recordedAt)
                  }
                />
              ))}
            </View>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  message: { flex: 1 },
  cards: { gap: theme.spacing.md },
}));
