import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useRecord } from '../../hooks/useRecords';
import { getPlatformName } from '../../lib/callPlatforms';
import { getAudioMinutes } from '../../lib/meetings';
import { CardList } from '../CardList';
import { DealListItem } from '../deals/DealListItem';
import { ListItem } from '../ListItem';
import { ProjectListItem } from '../records/ProjectListItem';
import { Tile } from '../Tile';

type Props = { meeting: Meeting };

export function MeetingDetails({ meeting }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatMinutes } = useFormatters();
  const project = useRecord('project', meeting.projectId);
  const deal = useRecord('deal', meeting.dealId);

  return (
    <CardList>
      <ListItem
        leading={<Tile icon="time-outline" />}
        title={formatDateTime(meeting.startsAt)}
        subtitle={formatMinutes(getAudioMinutes(meeting) ?? meeting.durationMin)}
      />
      {meeting.callUrl ? (
        <ListItem
          leading={<Tile icon="videocam-outline" />}
          title={getPlatformName(meeting.callUrl)}
          subtitle={t('records.fields.callUrl')}
        />
      ) : null}
      {meeting.location ? (
        <ListItem
          leading={<Tile icon="location-outline" />}
          title={meeting.location}
          subtitle={t('records.fields.location')}
        />
      ) : null}
      {project && <ProjectListItem project={project} />}
      {deal && <DealListItem deal={deal} />}
    </CardList>
  );
}
