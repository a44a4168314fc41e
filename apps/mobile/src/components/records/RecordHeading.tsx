import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { WorkType } from '../../navigation/types';
import { AppText } from '../AppText';
import { RECORD_ICONS } from '../recordIcons';
import { Tile } from '../Tile';

const TILE_SIZE = 56;

type Props = { type: WorkType; title: string; subtitle: string };

export function RecordHeading({ type, title, subtitle }: Props) {
  const hasInitials = type === 'company' || type === 'contact';

  return (
    <View style={styles.heading}>
      {hasInitials ? (
        <Tile initialsOf={title} size={TILE_SIZE} />
      ) : (
        <Tile icon={RECORD_ICONS[type]} size={TILE_SIZE} />
      )}
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));
