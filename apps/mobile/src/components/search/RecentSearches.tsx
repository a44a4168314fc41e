import { useTranslation } from 'react-i18next';

import { CardList } from '../CardList';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';
import { Section } from '../Section';
import { StatusMessage } from '../StatusMessage';

type Props = { queries: string[]; onSelect: (query: string) => void; onClear: () => void };

export function RecentSearches({ queries, onSelect, onClear }: Props) {
  const { t } = useTranslation();

  if (queries.length === 0) {
    return (
      <StatusMessage
        icon="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <Section
      title={t('search.recent')}
      action={{
        label: t('search.clear'),
        accessibilityLabel: t('search.clearRecent'),
        onPress: onClear,
      }}
    >
      <CardList>
        {queries.map((query) => (
          <ListItem
            key={query}
            title={query}
            leading={<Icon name="time-outline" color="textSecondary" />}
            onPress={() => onSelect(query)}
          />
        ))}
      </CardList>
    </Section>
  );
}
