import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { LeadTimeItem } from './LeadTimeItem';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { SwitchItem } from '../SwitchItem';

export function RemindersSection() {
  const { t } = useTranslation();
  const { reminderStore } = useAccount();
  const { isEnabled, isPermitted, leadTimeMin, setEnabled, setLeadTime } = useStore(reminderStore);
  const { runAction: switchReminders } = useAsyncAction(setEnabled);
  const { runAction: openSettings } = useAsyncAction(useDevice().system.openSettings);

  return (
    <Section title={t('reminders.title')}>
      <CardList>
        <SwitchItem
          title={t('reminders.enable')}
          subtitle={t('reminders.enableHint')}
          icon="notifications-outline"
          isOn={isEnabled}
          onChange={switchReminders}
        />
        {isEnabled && <LeadTimeItem leadTimeMin={leadTimeMin} onChange={setLeadTime} />}
      </CardList>
      {isEnabled && !isPermitted && (
        <View style={styles.denial}>
          <Notice tone="warning" message={t('reminders.denied')} />
          <Button
            label={t('common.openSystemSettings')}
            variant="secondary"
            onPress={openSettings}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  denial: { gap: theme.spacing.sm, marginTop: theme.spacing.sm },
}));
