import { ScrollView } from 'react-native';

import { CardList } from './CardList';
import { RadioItem } from './RadioItem';
import { Sheet } from './Sheet';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Also called when an option is selected. */
  onClose: () => void;
};

export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <CardList>
          {options.map((option) => (
            <RadioItem
              key={String(option.value)}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </CardList>
      </ScrollView>
    </Sheet>
  );
}
