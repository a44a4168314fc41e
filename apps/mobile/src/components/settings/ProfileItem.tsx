import { useNavigation } from '@react-navigation/native';

import { useSyncState } from '../../hooks/useAccount';
import { ListItem } from '../ListItem';
import { Tile } from '../Tile';

export function ProfileItem() {
  const navigation = useNavigation();
  const { displayName, email } = useSyncState((state) => state.user);

  return (
    <ListItem
      title={displayName}
      subtitle={email}
      leading={<Tile initialsOf={displayName} />}
      hasChevron
      onPress={() => navigation.navigate('ProfileForm')}
    />
  );
}
