import { useRecord } from './useRecords';
import type { RecordByType, RecordReference, RecordType } from '../api/types';

/** A discriminated union, in which a check of type narrows record. */
export type TypedRecord<Type extends RecordType> = {
  [Member in Type]: { type: Member; record: RecordByType[Member] };
}[Type];

/** Like useRecord, for a reference that can have one of several types. */
export function useTypedRecord<Type extends RecordType>({
  type,
  id,
}: RecordReference<Type>): TypedRecord<Type> | undefined {
  const record = useRecord(type, id);
  return record && { type, record };
}
