import { ScrollView } from 'react-native';

import { CardList } from './CardList';
import { Icon, type IconName } from './Icon';
import { ListItem } from './ListItem';
import { Sheet } from './Sheet';
import { useToast } from '../hooks/useToast';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
};

type Props = { title: string; actions: MenuAction[]; onClose: () => void };

export function MenuSheet({ title, actions, onClose }: Props) {
  const { runWithErrorToast } = useToast();

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <CardList>
          {actions.map(({ label, icon, onPress, isDestructive }, index) => (
            <ListItem
              key={index}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={<Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
              onPress={() => {
                onClose();
                // iOS would present a share sheet or file picker on this sheet, and close both.
                requestAnimationFrame(() => runWithErrorToast(onPress));
              }}
            />
          ))}
        </CardList>
      </ScrollView>
    </Sheet>
  );
}
