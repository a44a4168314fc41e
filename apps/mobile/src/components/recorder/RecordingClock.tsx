import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useElapsedTime } from '../../hooks/useElapsedTime';
import type { ActiveRecording } from '../../state/recording/recordingStore';
import { AppText } from '../AppText';
import { Badge } from '../Badge';

type Props = { active: ActiveRecording };

export function RecordingClock({ active }: Props) {
  const { t } = useTranslation();
  const elapsedTime = useElapsedTime(active);
  const isRunning = active.state === 'running';

  return (
    <View style={styles.clock}>
      <Badge
        size="large"
        label={t(`recorder.state.${active.state}`)}
        icon={isRunning ? 'ellipse' : 'pause'}
        color={isRunning ? 'danger' : 'warning'}
      />
      <AppText variant="timer" role="timer" maxFontSizeMultiplier={1.2} style={styles.time}>
        {elapsedTime}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  clock: { alignItems: 'center', gap: theme.spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
}));
