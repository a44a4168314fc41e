import { useTranslation } from 'react-i18next';

import type { Project } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useOtherRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { Badge } from '../Badge';
import { ListItem } from '../ListItem';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

const STATUS_COLORS = { active: 'accent', paused: 'warning', done: 'success' } as const;

type Props = { project: Project; parentId?: string };

export function ProjectListItem({ project, parentId }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const company = useOtherRecord('company', project.companyId, parentId);
  const { status, dueDate } = project;

  return (
    <ListItem
      title={project.name}
      subtitle={joinDetails(
        company?.name,
        dueDate && t('records.dueOn', { date: formatDate(dueDate) }),
      )}
      leading={<Tile icon={RECORD_ICONS.project} />}
      trailing={
        <Badge label={t(`records.projectStatus.${status}`)} color={STATUS_COLORS[status]} />
      }
      onPress={() => openRecord({ type: 'project', id: project.id })}
    />
  );
}
