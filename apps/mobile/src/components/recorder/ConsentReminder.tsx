import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useAccount';
import { createStoredValue } from '../../lib/storedValues';
import { Notice } from '../Notice';

/** Shows during the account's first recording on this phone, and never again. */
export function ConsentReminder() {
  const { t } = useTranslation();
  const { storage } = useSession();
  const [storedFlag] = useState(() =>
    createStoredValue<boolean>(storage, 'wasConsentReminderShown'),
  );
  const [wasShown] = useState(storedFlag.read);

  useEffect(() => {
    storedFlag.write(true);
  }, [storedFlag]);

  return wasShown ? null : <Notice icon="people-outline" message={t('recorder.consentReminder')} />;
}
