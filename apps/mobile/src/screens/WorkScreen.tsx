import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../components/AddButton';
import { Chip } from '../components/Chip';
import { DealBoard } from '../components/deals/DealBoard';
import { IconButton } from '../components/IconButton';
import { TabScreen } from '../components/TabScreen';
import { TaskList } from '../components/tasks/TaskList';
import { FilterBar } from '../components/work/FilterBar';
import { RecordList } from '../components/work/RecordList';
import { WorkEmptyState } from '../components/work/WorkEmptyState';
import { WORK_TYPES, WorkTypeTabs } from '../components/work/WorkTypeTabs';
import { useRecordNavigation } from '../hooks/useRecordNavigation';
import { DEFAULT_FILTERS, NO_FILTERS, type WorkFilters } from '../lib/workFilters';
import type { TabScreenProps } from '../navigation/types';

export function WorkScreen({ route, navigation }: TabScreenProps<'Work'>) {
  const { t } = useTranslation();
  const { openForm } = useRecordNavigation();
  const [filtersByType, setFiltersByType] = useState(DEFAULT_FILTERS);
  const [isBoard, setIsBoard] = useState(true);
  // A deep link can pass any text as the type.
  const type = WORK_TYPES.find((workType) => workType === route.params?.type) ?? 'task';
  const filters = filtersByType[type];

  function setFilters(newFilters: WorkFilters): void {
    setFiltersByType({ ...filtersByType, [type]: newFilters });
  }

  function renderAction(): ReactElement | null {
    if (type === 'deal') {
      return (
        <IconButton
          icon={isBoard ? 'list' : 'grid-outline'}
          label={t(isBoard ? 'work.showList' : 'work.showBoard')}
          onPress={() => setIsBoard(!isBoard)}
        />
      );
    }
    if (type === 'contact') {
      return (
        <Chip
          icon="download-outline"
          label={t('contactImport.title')}
          onPress={() => navigation.navigate('ContactImport')}
        />
      );
    }
    return null;
  }

  function renderRecords(): ReactElement {
    const emptyState = <WorkEmptyState type={type} onClearFilters={() => setFilters(NO_FILTERS)} />;
    if (type === 'task') return <TaskList filters={filters} emptyState={emptyState} />;
    if (type === 'deal' && isBoard) return <DealBoard filters={filters} emptyState={emptyState} />;
    return <RecordList key={type} type={type} filters={filters} emptyState={emptyState} />;
  }

  return (
    <TabScreen title={t('common.tabs.Work')}>
      <WorkTypeTabs value={type} onChange={(newType) => navigation.setParams({ type: newType })} />
      <FilterBar type={type} filters={filters} onChange={setFilters} action={renderAction()} />
      {renderRecords()}
      <AddButton label={t(`records.new.${type}`)} onPress={() => openForm(type)} />
    </TabScreen>
  );
}
