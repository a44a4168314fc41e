import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import type { ActiveRecording } from '../../state/recording/recordingStore';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { active: ActiveRecording };

export function ActiveRecordingBar({ active }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meeting = useRecord('meeting', active.meetingId);
  const elapsedTime = useElapsedTime(active);
  const stateLabel = t(`recorder.state.${active.state}`);

  return (
    <Touchable
      aria-label={joinDetails(stateLabel, t('recorder.open'))}
      onPress={() => navigation.navigate('Recorder')}
      style={styles.bar}
    >
      <Icon name={active.state === 'running' ? 'mic' : 'pause'} size={18} color="onPrimary" />
      <AppText variant="label" color="onPrimary" numberOfLines={1} style={styles.title}>
        {joinDetails(stateLabel, meeting?.title)}
      </AppText>
      <AppText variant="strong" color="onPrimary" style={styles.time}>
        {elapsedTime}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.recording,
  },
  title: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
