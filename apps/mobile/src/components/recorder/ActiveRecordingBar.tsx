import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import type { ActiveRecording } from '../../state/recording/recordingStore';
import { AppText } from '../AppText';
import { BannerButton } from '../BannerButton';
import { Icon } from '../Icon';

type Props = { active: ActiveRecording };

export function ActiveRecordingBar({ active }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meeting = useRecord('meeting', active.meetingId);
  const elapsedTime = useElapsedTime(active);
  const stateLabel = t(`recorder.state.${active.state}`);

  return (
    <BannerButton
      accessibilityLabel={joinDetails(stateLabel, t('recorder.open'))}
      onPress={() => navigation.navigate('Recorder')}
      backgroundColor="recording"
    >
      <Icon name={active.state === 'running' ? 'mic' : 'pause'} size={18} color="onPrimary" />
      <AppText variant="label" color="onPrimary" numberOfLines={1} style={styles.title}>
        {joinDetails(stateLabel, meeting?.title)}
      </AppText>
      <AppText variant="strong" color="onPrimary" style={styles.time}>
        {elapsedTime}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </BannerButton>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
