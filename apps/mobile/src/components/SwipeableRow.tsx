import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useToast } from '../hooks/useToast';

type Props = { children: ReactNode; label: string; icon: IconName; onSwipe: () => void };

/** Calls onSwipe after a swipe to either side. The row must also offer a visible equivalent. */
export function SwipeableRow({ children, label, icon, onSwipe }: Props) {
  const { runWithErrorToast } = useToast();
  const swipeableRef = useRef<SwipeableMethods>(null);

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name={icon} color="onPrimary" />
      <AppText variant="caption" color="onPrimary">
        {label}
      </AppText>
    </View>
  );

  function handleOpen(): void {
    swipeableRef.current?.reset();
    runWithErrorToast(onSwipe);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xxl,
    backgroundColor: theme.colors.primary,
  },
}));
