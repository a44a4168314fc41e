import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../device/files';
import { useSession } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { sendContactFile } from '../../state/contactImport';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = { file: PickedFile; contactCount: number };

export function ImportConfirmation({ file, contactCount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { showMessage } = useToast();

  const { runAction, isRunning } = useAsyncAction(async () => {
    const { contacts } = await sendContactFile(session, file, { dryRun: false });
    await session.pullChanges();
    // A repeat after a lost reply finds only duplicates.
    showMessage(
      contacts.length > 0
        ? t('contactImport.imported', { count: contacts.length })
        : t('contactImport.alreadyImported'),
    );
    if (navigation.isFocused()) navigation.goBack();
  });

  if (contactCount === 0) return <Notice message={t('contactImport.nothingNew')} />;
  return (
    <Button
      label={t('contactImport.confirm', { count: contactCount })}
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}
