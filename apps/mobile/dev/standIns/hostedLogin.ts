import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createHostedLogin } from '../../src/device/hostedLogin';

// The login popup is redirected to the preview, which hands the URL to the window that opened it.
maybeCompleteAuthSession();

export const browserHostedLogin = createHostedLogin(`${window.location.origin}/oauth`);
