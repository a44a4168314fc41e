import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { useDevice } from '../../hooks/useAppServices';
import { SHORTCUT_IDS, type ShortcutId } from '../../lib/deepLinks';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import type { IconName } from '../Icon';
import { ListItem } from '../ListItem';
import { Section } from '../Section';
import { Tile } from '../Tile';

const ICONS: Record<ShortcutId, IconName> = {
  record: 'mic-outline',
  assistant: 'sparkles-outline',
  task: 'add-circle-outline',
  today: 'sunny-outline',
};

export function ShortcutsSection() {
  const { t } = useTranslation();
  const { hasVoicePhrases } = useDevice().shortcuts;

  return (
    <Section title={t('shortcuts.title')}>
      <CardList>
        {SHORTCUT_IDS.map((id) => (
          <ListItem
            key={id}
            title={t(`shortcuts.names.${id}`)}
            subtitle={hasVoicePhrases && `“${t(`shortcuts.phrases.${id}`)}”`}
            leading={<Tile icon={ICONS[id]} />}
          />
        ))}
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {t(hasVoicePhrases ? 'shortcuts.voiceHint' : 'shortcuts.iconHint')}
        </AppText>
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
}));
