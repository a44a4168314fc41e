import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { InboxList } from '../components/inbox/InboxList';
import { SegmentedControl } from '../components/SegmentedControl';
import { TabScreen } from '../components/TabScreen';
import { INBOX_FILTERS, type InboxFilter } from '../lib/inboxItems';

export function InboxScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>('all');

  return (
    <TabScreen title={t('common.tabs.Inbox')}>
      <View style={styles.filters}>
        <SegmentedControl
          options={INBOX_FILTERS.map((value) => ({ value, label: t(`inbox.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {/* The key returns the list to its top for each filter. */}
      <InboxList key={filter} filter={filter} />
    </TabScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  filters: { padding: theme.spacing.lg, paddingBottom: theme.spacing.xs },
}));
