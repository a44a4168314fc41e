import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FilterChip } from './FilterChip';
import { OptionFilter } from './OptionFilter';
import { OwnerSheet } from './OwnerSheet';
import { useRecord } from '../../hooks/useRecords';
import { DEAL_STAGES, PROJECT_STATUSES } from '../../lib/recordSchemas';
import { DUE_FILTERS, OWNER_ME, type WorkFilters } from '../../lib/workFilters';
import type { WorkType } from '../../navigation/types';
import { ChipRow } from '../ChipRow';
import type { Option } from '../OptionSheet';

const TASK_STATUSES = ['open', 'done'] as const;

type Props = {
  type: WorkType;
  filters: WorkFilters;
  onChange: (filters: WorkFilters) => void;
  /** The control at the end of the bar. */
  action: ReactNode;
};

export function FilterBar({ type, filters, onChange, action }: Props) {
  const { t } = useTranslation();
  const ownerContact = useRecord('contact', filters.owner);
  const hasStatusAndDueDate = type !== 'company' && type !== 'contact';

  function getOwnerLabel(): string | undefined {
    if (filters.owner === null) return undefined;
    if (filters.owner === OWNER_ME) return t('common.me');
    return ownerContact?.fullName ?? t('records.activity.deleted.contact');
  }

  return (
    <View style={styles.bar}>
      <View style={styles.filters}>
        <ChipRow isScrollable>
          {hasStatusAndDueDate && (
            <OptionFilter
              label={t('records.fields.status')}
              anyLabel={t('work.anyStatus')}
              options={listStatusOptions(t, type)}
              value={filters.status}
              onChange={(status) => onChange({ ...filters, status })}
            />
          )}
          <FilterChip
            label={t('records.fields.assignee')}
            valueLabel={getOwnerLabel()}
            renderSheet={(closeSheet) => (
              <OwnerSheet
                value={filters.owner}
                onSelect={(owner) => onChange({ ...filters, owner })}
                onClose={closeSheet}
              />
            )}
          />
          {hasStatusAndDueDate && (
            <OptionFilter
              label={t('records.fields.dueDate')}
              anyLabel={t('work.anyDate')}
              options={DUE_FILTERS.map((value) => ({ value, label: t(`work.due.${value}`) }))}
              value={filters.due}
              onChange={(due) => onChange({ ...filters, due })}
            />
          )}
        </ChipRow>
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function listStatusOptions(
  t: TFunction,
  type: 'project' | 'task' | 'deal',
): Option<WorkFilters['status']>[] {
  switch (type) {
    case 'project':
      return PROJECT_STATUSES.map((value) => ({
        value,
        label: t(`records.projectStatus.${value}`),
      }));
    case 'task':
      return TASK_STATUSES.map((value) => ({ value, label: t(`records.taskStatus.${value}`) }));
    case 'deal':
      return DEAL_STAGES.map((value) => ({ value, label: t(`records.stage.${value}`) }));
  }
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  filters: { flex: 1 },
  action: { maxWidth: '60%', paddingRight: theme.spacing.lg },
}));
