import type { RecordByType, RecordType } from '../../src/api/types';
import { createEmptyRecords, type Records } from '../../src/lib/records';

/** Builds the records of an account in memory, from a list for each type. */
export function buildAccountRecords(lists: {
  [Type in RecordType]?: RecordByType[Type][];
}): Records {
  const recordMaps = Object.entries(lists).map(([type, records]) => [
    type,
    new Map(records.map((record) => [record.id, record])),
  ]);
  return { ...createEmptyRecords(), ...Object.fromEntries(recordMaps) };
}
