import { useTranslation } from 'react-i18next';

import type { NextStep } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { CardList } from '../CardList';
import { Chip } from '../Chip';
import { ListItem } from '../ListItem';
import { Section } from '../Section';

type Props = { steps: NextStep[] };

export function DismissedSteps({ steps }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const restoreLabel = t('review.steps.restore');

  return (
    <Section title={t('review.steps.dismissedTitle')}>
      <CardList>
        {steps.map(({ id, title }) => (
          <ListItem
            key={id}
            title={title}
            titleColor="textSecondary"
            trailingControl={
              <Chip
                label={restoreLabel}
                accessibilityLabel={`${restoreLabel}: ${title}`}
                onPress={() => updateRecord('next_step', id, { state: 'pending' })}
              />
            }
          />
        ))}
      </CardList>
    </Section>
  );
}
