import { FilterChip } from './FilterChip';
import { OptionSheet, type Option } from '../OptionSheet';

type Props<Value> = {
  label: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

export function OptionFilter<Value>({ label, anyLabel, options, value, onChange }: Props<Value>) {
  return (
    <FilterChip
      label={label}
      valueLabel={options.find((option) => option.value === value)?.label}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
