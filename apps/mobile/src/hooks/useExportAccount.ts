import { useSession } from './useAccount';
import { useDevice } from './useAppServices';
import { useClock } from './useLocale';
import { readResponse } from '../api/client';

const EXPORT_TIMEOUT_MS = 180_000;

/** Returns a function that downloads the account's archive and opens the share sheet with it. */
export function useExportAccount(): () => Promise<void> {
  const session = useSession();
  const { sharing } = useDevice();
  const { today } = useClock();

  return async () => {
    const api = session.createApi(EXPORT_TIMEOUT_MS);
    const archive = await readResponse(api.GET('/account/export', { parseAs: 'arrayBuffer' }));
    await sharing.shareFile({
      name: `minuta-${today}.zip`,
      mimeType: 'application/zip',
      bytes: new Uint8Array(archive),
    });
  };
}
