import { readResponse, serializeFormData } from '../api/client';
import type { Schemas } from '../api/types';
import type { PickedFile } from '../device/files';
import type { Session } from '../sync/session';

export const MAX_CONTACT_FILE_BYTES = 20 * 1024 * 1024;
const IMPORT_TIMEOUT_MS = 180_000;

/** With dryRun the server reports the same result and creates nothing. */
export function sendContactFile(
  session: Session,
  file: PickedFile,
  { dryRun }: { dryRun: boolean },
): Promise<Schemas['ImportResult']> {
  const api = session.createApi(IMPORT_TIMEOUT_MS);
  return readResponse(
    api.POST('/contacts/import', {
      // The generated types describe a binary field as a string.
      body: { file: file.formPart as unknown as string, dryRun },
      bodySerializer: serializeFormData,
    }),
  );
}
