import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { WorkType } from '../../navigation/types';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

export const WORK_TYPES: WorkType[] = ['project', 'task', 'deal', 'company', 'contact'];

type Props = { value: WorkType; onChange: (type: WorkType) => void };

export function WorkTypeTabs({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [chipCenters, setChipCenters] = useState<Partial<Record<WorkType, number>>>({});
  const selectedCenter = chipCenters[value] ?? 0;

  // The five chips are wider than a phone, and a link can select one that is out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  return (
    <View role="tablist" style={styles.tabs}>
      <ChipRow isScrollable scrollRef={scrollRef}>
        {WORK_TYPES.map((type) => (
          <View
            key={type}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipCenters((centers) => ({ ...centers, [type]: layout.x + layout.width / 2 }))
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
