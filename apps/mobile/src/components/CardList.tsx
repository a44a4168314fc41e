import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardRow } from './CardRow';

type Props = { children: ReactNode };

/** A card with a few rows. SectionedList draws the same for any number of rows. */
export function CardList({ children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <CardRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </View>
  );
}
