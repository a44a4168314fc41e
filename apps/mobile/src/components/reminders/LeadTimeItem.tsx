import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useLocale';
import { LEAD_TIMES_MIN } from '../../lib/reminders';
import { ListItem } from '../ListItem';
import { OptionSheet } from '../OptionSheet';
import { Tile } from '../Tile';

type Props = { leadTimeMin: number; onChange: (leadTimeMin: number) => void };

export function LeadTimeItem({ leadTimeMin, onChange }: Props) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatLeadTime = (minuteCount: number) =>
    t('reminders.leadTimeOption', { duration: formatMinutes(minuteCount) });

  return (
    <>
      <ListItem
        title={t('reminders.leadTime')}
        subtitle={formatLeadTime(leadTimeMin)}
        leading={<Tile icon="time-outline" />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('reminders.leadTime')}
          options={LEAD_TIMES_MIN.map((value) => ({ value, label: formatLeadTime(value) }))}
          value={leadTimeMin}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
