import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { MeetingList } from '../components/meetings/MeetingList';
import { TabScreen } from '../components/TabScreen';
import { useRecordNavigation } from '../hooks/useRecordNavigation';
import { useStartRecording } from '../hooks/useStartRecording';

export function MeetingsScreen() {
  const { t } = useTranslation();
  const startRecording = useStartRecording();
  const { openForm } = useRecordNavigation();

  return (
    <TabScreen title={t('common.tabs.Meetings')}>
      <View style={styles.actions}>
        <ButtonRow>
          <Button icon="mic" label={t('meetings.recordNow')} onPress={startRecording} isStretched />
          <Button
            variant="secondary"
            icon="add"
            label={t('records.new.meeting')}
            onPress={() => openForm('meeting')}
            isStretched
          />
        </ButtonRow>
      </View>
      <MeetingList />
    </TabScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
}));
