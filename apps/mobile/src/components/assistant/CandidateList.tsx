import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantDraft } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useDraftRequest } from '../../hooks/useDraftRequest';
import { groupItems } from '../../lib/collections';
import { buildCandidateChanges } from '../../lib/drafts';
import { updateDraft } from '../../sync/draftRequests';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { Icon } from '../Icon';
import { ListItem } from '../ListItem';

type Props = { draft: AssistantDraft; fieldName: string };

/** The records that each ambiguous name in one field could mean. */
export function CandidateList({ draft, fieldName }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { runAction: chooseValue, isRunning } = useDraftRequest((value: string | null) =>
    updateDraft(session, draft, buildCandidateChanges(draft, fieldName, value)),
  );
  const candidatesByMention = groupItems(
    draft.candidates[fieldName] ?? [],
    ({ mention }) => mention,
  );

  return (
    <>
      {Array.from(candidatesByMention, ([mention, candidates]) => (
        <Fragment key={mention}>
          <AppText variant="label" color="warning">
            {t('assistant.chooseCandidate', { mention })}
          </AppText>
          <CardList>
            {candidates.map(({ value, label, detail }) => (
              <ListItem
                key={value}
                title={label}
                subtitle={detail}
                leading={<Icon name="ellipse-outline" />}
                onPress={() => chooseValue(value)}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
      <Button
        variant="text"
        label={t('assistant.noCandidate')}
        isLoading={isRunning}
        onPress={() => chooseValue(null)}
      />
    </>
  );
}
