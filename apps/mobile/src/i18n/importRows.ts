import type { TFunction } from 'i18next';

import { joinDetails } from './formatters';
import type { Schemas } from '../api/types';

/** One line of an import's preview. A string is the name of a new company. */
export type ImportRow =
  string | Schemas['ImportedContact'] | Schemas['ImportDuplicate'] | Schemas['ImportRowError'];

export function describeImportRow(
  t: TFunction,
  row: ImportRow,
): { title: string; details: string } {
  if (typeof row === 'string') return { title: row, details: '' };
  if ('fullName' in row) {
    const phone = row.hasUnusablePhone ? t('contactImport.phoneInNotes') : row.phone;
    return { title: row.fullName, details: joinDetails(row.email, phone, row.companyName) };
  }
  return {
    title: joinDetails(t('contactImport.row', { rowNumber: row.rowNumber }), row.name),
    details: 'code' in row ? t(`contactImport.rowErrors.${row.code}`) : describeDuplicate(t, row),
  };
}

function describeDuplicate(
  t: TFunction,
  { matchedField, matchedName, matchedRowNumber: rowNumber }: Schemas['ImportDuplicate'],
): string {
  const match = rowNumber === null ? matchedName : t('contactImport.earlierRow', { rowNumber });
  return t(`contactImport.matches.${matchedField}`, { match });
}
