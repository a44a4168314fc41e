import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccount } from './useAccount';
import { useAppServices } from './useAppServices';
import { useToast } from './useToast';
import { createPlaybackStore, type PlaybackStore } from '../state/playbackStore';
import { isRecordingMeeting } from '../state/recording/recordingStore';

export type Playback = { store: PlaybackStore; playFrom: (positionMs: number) => void };

/** Plays a meeting's audio while the screen is focused. Key the caller by meetingId. */
export function usePlayback(meetingId: string, initialPositionMs?: number): Playback {
  const { device, i18n } = useAppServices();
  const { session, recording } = useAccount();
  const { showMessage } = useToast();

  function showFailure(): void {
    const { isOnline } = session.store.getState();
    showMessage(i18n.t(isOnline ? 'review.player.failed' : 'review.player.offline'));
  }

  const [store] = useState(() =>
    createPlaybackStore({ session, device, meetingId, initialPositionMs, onFailure: showFailure }),
  );
  useFocusEffect(useCallback(() => () => store.getState().closeStream(), [store]));

  function playFrom(positionMs: number): void {
    // Opening a stream sets the audio mode, which would end the recording.
    const isRecording = isRecordingMeeting(recording.store.getState());
    if (isRecording) showMessage(i18n.t('review.player.recording'));
    else void store.getState().playFrom(positionMs);
  }

  return { store, playFrom };
}
