import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useStartRecording } from '../../hooks/useStartRecording';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConnectCalendarButton } from '../calendar/ConnectCalendarButton';
import { Card } from '../Card';

export function NoMeetingsCard() {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const startRecording = useStartRecording();

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <AppText variant="heading">{t('today.noMeetings')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('today.noMeetingsHint')}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          icon="mic"
          label={t('meetings.record')}
          isStretched
          onPress={() => startRecording()}
        />
        <Button
          variant="secondary"
          icon="add"
          label={t('records.new.meeting')}
          isStretched
          onPress={() => openForm('meeting')}
        />
      </ButtonRow>
      <ConnectCalendarButton />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginVertical: theme.spacing.sm },
  message: { gap: theme.spacing.xs, marginBottom: theme.spacing.xs },
}));
