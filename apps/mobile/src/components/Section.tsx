import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionAction } from './SectionHeader';

type Props = { title: string; action?: SectionAction; children: ReactNode; testID?: string };

export function Section({ title, action, children, testID }: Props) {
  return (
    <View testID={testID}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}
