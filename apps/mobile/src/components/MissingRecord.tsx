import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FirstSyncGate } from './FirstSyncGate';
import { StackScreen } from './StackScreen';
import { StatusMessage } from './StatusMessage';

type Props = { title: string };

/** The whole screen for a record that was deleted, or that a deep link names before it synced. */
export function MissingRecord({ title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StackScreen title={title}>
      <FirstSyncGate>
        <StatusMessage
          icon="trash-outline"
          title={t('records.missingTitle')}
          message={t('records.missingMessage')}
        >
          <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
        </StatusMessage>
      </FirstSyncGate>
    </StackScreen>
  );
}
