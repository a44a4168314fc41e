import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Schemas } from '../../api/types';
import { describeImportRow, type ImportRow } from '../../i18n/importRows';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { ListItem } from '../ListItem';
import { SectionedList } from '../SectionedList';
import { SectionHeader } from '../SectionHeader';
import { Tile } from '../Tile';

const GROUPS = ['contacts', 'newCompanyNames', 'duplicates', 'rowErrors'] as const;

const GROUP_ICONS: Record<(typeof GROUPS)[number], IconName> = {
  contacts: 'person-add-outline',
  newCompanyNames: 'business-outline',
  duplicates: 'copy-outline',
  rowErrors: 'alert-circle-outline',
};

type Props = { result: Schemas['ImportResult']; onChooseFile: () => void };

export function ImportPreviewList({ result, onChooseFile }: Props) {
  const { t } = useTranslation();
  const [group, setGroup] = useState(GROUPS.find((name) => result[name].length > 0) ?? 'contacts');
  const sections = useMemo(() => {
    const rows: ImportRow[] = result[group];
    return [{ key: group, items: rows.map((row, index) => ({ id: String(index), row })) }];
  }, [result, group]);

  const header = (
    <View style={styles.header}>
      <SectionHeader
        title={t('contactImport.preview')}
        action={{ label: t('contactImport.otherFile'), onPress: onChooseFile }}
      />
      <View role="tablist" style={styles.tabs}>
        {GROUPS.map((name) => (
          <Chip
            key={name}
            role="tab"
            label={t(`contactImport.groups.${name}`, { count: result[name].length })}
            isSelected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </View>
      <AppText variant="detail" color="textSecondary">
        {t(result[group].length > 0 ? `contactImport.hints.${group}` : 'contactImport.noRows')}
      </AppText>
    </View>
  );

  return (
    <SectionedList
      sections={sections}
      ListHeaderComponent={header}
      renderItem={({ row }) => {
        const { title, details } = describeImportRow(t, row);
        return (
          <ListItem title={title} subtitle={details} leading={<Tile icon={GROUP_ICONS[group]} />} />
        );
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.xs, paddingBottom: theme.spacing.md },
  // The tabs wrap instead of scrolling, so that the count of problems is never out of view.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
}));
