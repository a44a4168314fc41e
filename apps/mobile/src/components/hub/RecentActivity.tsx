import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useRecords';
import { selectRecentActivities, type RelatedRecords } from '../../lib/relatedRecords';
import { ActivityListItem } from '../activity/ActivityListItem';
import { CardList } from '../CardList';
import { Section } from '../Section';

type Props = { recordId: string; related: RelatedRecords };

export function RecentActivity({ recordId, related }: Props) {
  const { t } = useTranslation();
  const allActivities = useRecords('activity');
  const activities = useMemo(
    () => selectRecentActivities(allActivities, recordId, related),
    [allActivities, recordId, related],
  );
  if (activities.length === 0) return null;

  return (
    <Section testID="recent-activity" title={t('hub.recentActivity')}>
      <CardList>
        {activities.map((activity) => (
          <ActivityListItem key={activity.id} activity={activity} />
        ))}
      </CardList>
    </Section>
  );
}
