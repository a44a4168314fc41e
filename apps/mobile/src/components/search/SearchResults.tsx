import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SearchHitItem } from './SearchHitItem';
import { ServerSearchNotice } from './ServerSearchNotice';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import type { Search } from '../../hooks/useSearch';
import type { SearchGroup } from '../../lib/search';
import type { SearchHit, SearchType } from '../../lib/searchIndex';
import { FirstSyncGate } from '../FirstSyncGate';
import { Notice } from '../Notice';
import { SectionedList, type ListSection, type SectionedListRef } from '../SectionedList';
import { Spinner } from '../Spinner';
import { StatusMessage } from '../StatusMessage';

const COLLAPSED_HIT_COUNT = 5;

type Props = { search: Search };

export function SearchResults({ search }: Props) {
  const { terms, groups, serverStatus, retrySearch, saveSearch } = search;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRecord } = useRecordNavigation();
  const [expandedTypes, setExpandedTypes] = useState<SearchType[]>([]);
  const listRef = useRef<SectionedListRef<SearchHit>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [terms]);

  function openHit(hit: SearchHit): void {
    saveSearch();
    Keyboard.dismiss();
    if (hit.startMs === undefined) openRecord(hit);
    else navigation.navigate('Meeting', { id: hit.id, startMs: hit.startMs });
  }

  function buildSection({ type, hits }: SearchGroup): ListSection<SearchHit> {
    const section = { key: `results-${type}`, title: t(`records.types.${type}`), items: hits };
    if (hits.length <= COLLAPSED_HIT_COUNT || expandedTypes.includes(type)) return section;
    return {
      ...section,
      items: hits.slice(0, COLLAPSED_HIT_COUNT),
      action: {
        label: t('records.showAll', { count: hits.length }),
        onPress: () => setExpandedTypes([...expandedTypes, type]),
      },
    };
  }

  const emptyState = (
    <FirstSyncGate>
      <StatusMessage
        icon="search"
        title={t('search.noResults')}
        message={t('search.noResultsHint')}
      />
    </FirstSyncGate>
  );

  return (
    <SectionedList
      ref={listRef}
      onScrollBeginDrag={Keyboard.dismiss}
      sections={groups.map(buildSection)}
      renderItem={(hit) => <SearchHitItem hit={hit} terms={terms} onPress={() => openHit(hit)} />}
      ListHeaderComponent={<ServerSearchNotice status={serverStatus} onRetry={retrySearch} />}
      ListEmptyComponent={serverStatus === 'loading' ? null : emptyState}
      ListFooterComponent={
        <>
          {serverStatus === 'loading' && <Spinner />}
          {serverStatus === 'truncated' && <Notice message={t('search.truncated')} />}
        </>
      }
    />
  );
}
