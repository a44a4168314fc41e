import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useLevelHistory } from '../../hooks/useLevelHistory';
import { useTheme } from '../../hooks/useTheme';

const BAR_COUNT = 42;
const BAR_WIDTH = 4;
const OLDEST_BAR_OPACITY = 0.3;

type Props = { isRunning: boolean };

export function LevelMeter({ isRunning }: Props) {
  const { colors } = useTheme();
  const levels = useLevelHistory(BAR_COUNT, isRunning);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return (
    <View aria-hidden style={styles.meter} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Canvas style={{ position: 'absolute', width, height }}>
        {levels.map((level, index) => {
          const position = index / (BAR_COUNT - 1);
          const barHeight = Math.max(level * height, BAR_WIDTH);
          return (
            <RoundedRect
              key={index}
              x={position * (width - BAR_WIDTH)}
              y={(height - barHeight) / 2}
              width={BAR_WIDTH}
              height={barHeight}
              r={BAR_WIDTH / 2}
              color={isRunning ? colors.accent : colors.border}
              opacity={OLDEST_BAR_OPACITY + position * (1 - OLDEST_BAR_OPACITY)}
            />
          );
        })}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, minHeight: 40, maxHeight: 120 },
});
