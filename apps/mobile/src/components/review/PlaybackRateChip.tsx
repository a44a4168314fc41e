import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';

const NORMAL_RATE = 1;
const FASTER_RATES = [1.25, 1.5, 2];

type Props = { rate: number; onChange: (rate: number) => void };

export function PlaybackRateChip({ rate, onChange }: Props) {
  const { t } = useTranslation();
  const nextRate = FASTER_RATES.find((fasterRate) => fasterRate > rate) ?? NORMAL_RATE;

  return (
    <Chip
      label={t('review.player.rate', { rate })}
      accessibilityLabel={t('review.player.speed', { rate })}
      onPress={() => onChange(nextRate)}
    />
  );
}
