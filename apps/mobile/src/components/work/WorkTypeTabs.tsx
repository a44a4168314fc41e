import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { WorkType } from '../../navigation/types';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

export const WORK_TYPES: WorkType[] = ['project', 'task', 'deal', 'company', 'contact'];

// The start of the next chip shows that the row scrolls further.
const NEXT_CHIP_VISIBLE_WIDTH = 40;

type Props = { value: WorkType; onChange: (type: WorkType) => void };

export function WorkTypeTabs({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [chipEndOffsets, setChipEndOffsets] = useState<Partial<Record<WorkType, number>>>({});
  const selectedEndOffset = chipEndOffsets[value] ?? 0;

  // The five chips are wider than a phone, and a link can select one that is out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedEndOffset + NEXT_CHIP_VISIBLE_WIDTH - width),
    });
  }, [selectedEndOffset, width]);

  return (
    <View role="tablist" style={styles.tabs}>
      <ChipRow isScrollable scrollRef={scrollRef}>
        {WORK_TYPES.map((type) => (
          <View
            key={type}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipEndOffsets((offsets) => ({ ...offsets, [type]: layout.x + layout.width }))
            }
          >
            <Chip
              role="tab"
              size="large"
              label={t(`records.types.${type}`)}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tabs: { paddingTop: theme.spacing.md },
}));
