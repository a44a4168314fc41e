import { useEffect } from 'react';

import { useRecording } from './useRecording';
import { isMeetingRoute } from '../navigation/meetingRoute';
import type { ScreenProps } from '../navigation/types';

/** Leaves the Recorder when its recording ends: for the meeting, or back after a discard. */
export function useRecorderExit(navigation: ScreenProps<'Recorder'>['navigation']): void {
  const { store } = useRecording();

  useEffect(
    () =>
      store.subscribe(({ active, uploads }, previousState) => {
        if (active || !previousState.active || !navigation.isFocused()) return;
        const { meetingId } = previousState.active;
        const isSaved = uploads.some((upload) => upload.meetingId === meetingId);
        const isMeetingOpen = isMeetingRoute(navigation.getState().routes.at(-2), meetingId);

        if (isSaved && !isMeetingOpen) navigation.replace('Meeting', { id: meetingId });
        else navigation.goBack();
      }),
    [store, navigation],
  );
}
