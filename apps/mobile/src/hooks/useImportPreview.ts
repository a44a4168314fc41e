import { useState } from 'react';

import { useSession } from './useAccount';
import { useDevice } from './useAppServices';
import { useAsyncAction } from './useAsyncAction';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { PickedFile } from '../device/files';
import { MAX_CONTACT_FILE_BYTES, sendContactFile } from '../state/contactImport';
import type { Session } from '../sync/session';

const FILE_ERROR_CODES = ['unsupported_file', 'malformed_csv', 'too_many_contacts'] as const;

// File providers disagree on the types of CSV and vCard, so a filter would hide valid files.
const MIME_TYPES = ['*/*'];

type ImportPreviewState =
  | { status: 'idle' | 'loading' }
  | { status: 'refused'; code: (typeof FILE_ERROR_CODES)[number] | 'too_large' }
  | { status: 'failed'; file: PickedFile; error: unknown }
  | { status: 'ready'; file: PickedFile; result: Schemas['ImportResult'] };

type ImportPreview = {
  preview: ImportPreviewState;
  chooseFile: () => Promise<void>;
  previewFile: (file: PickedFile) => Promise<void>;
};

export function useImportPreview(): ImportPreview {
  const session = useSession();
  const { files } = useDevice();
  const [preview, setPreview] = useState<ImportPreviewState>({ status: 'idle' });

  async function previewFile(file: PickedFile): Promise<void> {
    setPreview({ status: 'loading' });
    setPreview(await requestPreview(session, file));
  }

  const { runAction: chooseFile } = useAsyncAction(async () => {
    const file = await files.pickFile(MIME_TYPES);
    if (file) await previewFile(file);
  });

  return { preview, chooseFile, previewFile };
}

async function requestPreview(session: Session, file: PickedFile): Promise<ImportPreviewState> {
  if (file.size > MAX_CONTACT_FILE_BYTES) return { status: 'refused', code: 'too_large' };
  try {
    const result = await sendContactFile(session, file, { dryRun: true });
    return { status: 'ready', file, result };
  } catch (error) {
    const fileErrors = error instanceof ApiError ? error.fieldErrors.file : undefined;
    const code = FILE_ERROR_CODES.find((knownCode) => fileErrors?.includes(knownCode));
    return code ? { status: 'refused', code } : { status: 'failed', file, error };
  }
}
