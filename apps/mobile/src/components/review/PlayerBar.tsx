import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { PlaybackRateChip } from './PlaybackRateChip';
import type { Playback } from '../../hooks/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { formatElapsedTime } from '../../i18n/formatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

type Props = { playback: Playback; durationMs: number };

export function PlayerBar({ playback, durationMs }: Props) {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();
  const { status, positionMs, rate, pause, seekTo, setRate } = useStore(playback.store);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const isPaused = status === 'paused';
  const shownPositionMs = dragPositionMs ?? positionMs ?? 0;

  function completeDrag(newPositionMs: number): void {
    setDragPositionMs(null);
    seekTo(newPositionMs);
  }

  return (
    <Card style={styles.bar}>
      <Touchable
        aria-label={t(isPaused ? 'review.player.play' : 'review.player.pause')}
        onPress={isPaused ? () => playback.playFrom(shownPositionMs) : pause}
        style={styles.playButton}
      >
        {status === 'loading' ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon name={isPaused ? 'play' : 'pause'} color="onPrimary" />
        )}
      </Touchable>
      <View style={styles.slider}>
        <Slider
          accessibilityLabel={t('review.player.position')}
          value={shownPositionMs}
          maximumValue={durationMs}
          tapToSeek
          onSlidingStart={setDragPositionMs}
          // A screen reader changes the value without a drag.
          onValueChange={dragPositionMs === null ? seekTo : setDragPositionMs}
          onSlidingComplete={completeDrag}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={{ height: sizes.touchTarget }}
        />
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {formatElapsedTime(shownPositionMs)} / {formatElapsedTime(durationMs)}
      </AppText>
      <PlaybackRateChip rate={rate} onChange={setRate} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.sm },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
  slider: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
