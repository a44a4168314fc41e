import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBearerHeader, readResponse } from '../../api/client';
import { useAppServices } from '../../hooks/useAppServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function HostedLoginButton() {
  const { t } = useTranslation();
  const { apiUrl, publicApi, device, authStore } = useAppServices();
  const { language } = useLocale();
  const [error, setError] = useState<unknown>();

  const { runAction, isRunning } = useAsyncAction(async () => {
    setError(undefined);
    const tokens = await device.hostedLogin.requestTokens(apiUrl, language);
    if (!tokens) return;
    const headers = buildBearerHeader(tokens.accessToken);
    const user = await readResponse(publicApi.GET('/account', { headers }));
    authStore.getState().signIn({ ...tokens, user });
  }, setError);

  return (
    <>
      <Button
        variant="secondary"
        icon="globe-outline"
        label={t('auth.hostedLogin')}
        isLoading={isRunning}
        onPress={runAction}
      />
      {error ? <Notice tone="error" message={describeError(t, error)} /> : null}
    </>
  );
}
