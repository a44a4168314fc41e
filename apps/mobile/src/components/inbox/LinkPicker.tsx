import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { InboxItem } from '../../api/types';
import { useInboxActions } from '../../hooks/useInboxActions';
import { useRecordMap } from '../../hooks/useRecords';
import { CardList } from '../CardList';
import { RecordOption } from '../forms/RecordOption';
import { RecordPicker } from '../forms/RecordPicker';
import { Section } from '../Section';

type Props = { item: InboxItem; onClose: () => void };

/** Offers the server's candidates first, and then every deal and project. */
export function LinkPicker({ item, onClose }: Props) {
  const { t } = useTranslation();
  const { confirmLink } = useInboxActions(item);
  const deals = useRecordMap('deal');
  const projects = useRecordMap('project');
  const candidates = item.linkCandidateIds.flatMap((id) => deals.get(id) ?? projects.get(id) ?? []);

  function selectCandidate(id: string): void {
    onClose();
    confirmLink({ type: deals.has(id) ? 'deal' : 'project', id });
  }

  const suggestions = (
    <View style={styles.suggestions}>
      <Section title={t('inbox.link.suggested')} testID="link-suggestions">
        <CardList>
          {candidates.map((record) => (
            <RecordOption
              key={record.id}
              record={record}
              isSelected={record.id === item.linkedId}
              onPress={() => selectCandidate(record.id)}
            />
          ))}
        </CardList>
      </Section>
    </View>
  );

  return (
    <RecordPicker
      title={t('inbox.link.choose')}
      types={item.linkedType === 'project' ? ['project', 'deal'] : ['deal', 'project']}
      selectedId={item.linkedId}
      suggestions={candidates.length > 0 ? suggestions : undefined}
      extraOption={{ label: t('inbox.link.none'), onSelect: () => confirmLink(null) }}
      onSelect={confirmLink}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestions: { paddingBottom: theme.spacing.xl },
}));
