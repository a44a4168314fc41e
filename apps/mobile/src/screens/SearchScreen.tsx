import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScrollContent } from '../components/ScrollContent';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchResults } from '../components/search/SearchResults';
import { SearchBox } from '../components/SearchBox';
import { StackScreen } from '../components/StackScreen';
import { useSearch } from '../hooks/useSearch';
import { MAX_QUERY_LENGTH } from '../lib/search';

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSearch(text);

  return (
    <StackScreen title={t('common.search')}>
      <View style={styles.searchBox}>
        <SearchBox
          value={text}
          placeholder={t('search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoFocus
          onChangeText={setText}
          // The return key blurs the input too.
          onBlur={search.saveSearch}
        />
      </View>
      {search.terms.length > 0 ? (
        <SearchResults search={search} />
      ) : (
        <ScrollContent>
          <RecentSearches
            queries={search.recentQueries}
            onSelect={setText}
            onClear={search.clearSearches}
          />
        </ScrollContent>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  searchBox: { padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
}));
