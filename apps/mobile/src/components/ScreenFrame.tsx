import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RecordingBar } from './recorder/RecordingBar';
import { SyncBanner } from './sync/SyncBanner';
import { ToastHost } from './ToastHost';

type Props = {
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  isToastRaised?: boolean;
};

/** What TabScreen and StackScreen share: the header, the status bars under it and toasts. */
export function ScreenFrame({ header, children, footer, isToastRaised }: Props) {
  return (
    <View style={styles.screen}>
      <View style={styles.header}>{header}</View>
      <RecordingBar />
      <SyncBanner />
      <View style={styles.content}>
        {children}
        <ToastHost isRaised={isToastRaised} />
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  header: { paddingTop: runtime.insets.top, backgroundColor: theme.colors.header },
  content: { flex: 1 },
}));
