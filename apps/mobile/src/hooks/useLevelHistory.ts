import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRecording } from './useRecording';
import { normalizeLevel } from '../lib/audioLevels';

const SAMPLE_INTERVAL_MS = 100;

/** Returns the latest sampleCount microphone levels from 0 to 1, oldest first. */
export function useLevelHistory(sampleCount: number, isRunning: boolean): number[] {
  const { getDecibels } = useRecording();
  const [levels, setLevels] = useState(() => Array<number>(sampleCount).fill(0));

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      // iOS keeps timers running during a recording, and drawing on a locked phone wastes battery.
      if (AppState.currentState === 'background') return;
      const level = normalizeLevel(getDecibels());
      setLevels((previousLevels) => [...previousLevels.slice(1), level]);
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getDecibels, isRunning]);

  return levels;
}
