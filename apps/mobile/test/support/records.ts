import { randomUUID } from 'node:crypto';

import type { CreatableType, RecordByType } from '../../src/api/types';
import { RECORD_DEFAULTS } from '../../src/lib/recordDefaults';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

/** Builds a record in memory, for tests that need no server. */
export function buildRecord<Type extends CreatableType>(
  type: Type,
  fields: Partial<RecordByType[Type]> = {},
): RecordByType[Type] {
  const metadata = {
    id: randomUUID(),
    ownerId: '',
    version: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
  return { ...metadata, ...RECORD_DEFAULTS[type], ...fields } as unknown as RecordByType[Type];
}
