import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NextStep } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useLocale';
import type { CalendarDate } from '../../lib/dates';
import { Chip } from '../Chip';
import { CalendarDatePicker } from '../forms/CalendarDatePicker';
import { MenuSheet, type MenuAction } from '../MenuSheet';

type Props = { step: NextStep };

export function StepDueChip({ step }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const { formatDay } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const title = t('records.fields.dueDate');
  const label = step.suggestedDue ? formatDay(step.suggestedDue) : t('review.steps.addDate');

  const closeSheet = () => setOpenSheet(null);
  const saveDate = (suggestedDue: CalendarDate | null) =>
    updateRecord('next_step', step.id, { suggestedDue });
  const actions: MenuAction[] = [
    {
      label: t('review.steps.changeDate'),
      icon: 'calendar-outline',
      onPress: () => setOpenSheet('picker'),
    },
    { label: t('review.steps.removeDate'), icon: 'close', onPress: () => saveDate(null) },
  ];

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setOpenSheet(step.suggestedDue ? 'menu' : 'picker')}
      />
      {openSheet === 'menu' && <MenuSheet title={title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'picker' && (
        <CalendarDatePicker
          title={title}
          value={step.suggestedDue}
          onSelect={saveDate}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
