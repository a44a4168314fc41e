import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCalendar } from '../../hooks/useCalendarEvents';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Says why calendars that are switched on cannot be read, and renders nothing when they can. */
export function CalendarNotice() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { status, refreshEvents } = useCalendar();
  const isDenied = status === 'denied';
  const { runAction } = useAsyncAction(isDenied ? system.openSettings : refreshEvents);
  if (status === 'on' || status === 'off') return null;

  return (
    <View style={styles.container}>
      <Notice tone="warning" message={t(`calendar.${status}`)} />
      <Button
        variant="secondary"
        label={t(isDenied ? 'common.openSystemSettings' : 'common.retry')}
        onPress={runAction}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.sm, marginTop: theme.spacing.sm },
}));
