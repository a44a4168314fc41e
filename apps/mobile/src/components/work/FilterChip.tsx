import { useState, type ReactNode } from 'react';

import { Chip } from '../Chip';

type Props = {
  label: string;
  /** The active value, which replaces label. Undefined while the filter is off. */
  valueLabel: string | undefined;
  renderSheet: (closeSheet: () => void) => ReactNode;
};

export function FilterChip({ label, valueLabel, renderSheet }: Props) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon="chevron-down"
        label={valueLabel ?? label}
        accessibilityLabel={valueLabel ? `${label}: ${valueLabel}` : label}
        isSelected={valueLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
