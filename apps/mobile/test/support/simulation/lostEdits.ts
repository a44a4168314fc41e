import type { SimulationResult } from './runSimulation';
import type { AcknowledgedEdit, Fields } from './simulatedClient';
import { TEXT_FIELDS } from '../../../src/sync/rejections';

/**
 * Returns the acknowledged edits that the server's records do not account for.
 *
 * - A deletion is lost when its record exists.
 * - A creation or update is lost when its record is missing, unless a user deleted the record or
 *   was told that its step already had a task.
 * - A link is lost when its two records are not linked, unless one of them is missing for those
 *   reasons or a user unlinked them.
 * - A text is lost when its field has another value at any time after the server received it,
 *   unless canOverwrite allows the edit that wrote that value.
 */
export function findLostEdits(result: SimulationResult): AcknowledgedEdit[] {
  return result.edits.filter((edit) => !isAccountedFor(edit, result));
}

function isAccountedFor(edit: AcknowledgedEdit, result: SimulationResult): boolean {
  const record = result.serverRecords[edit.type].get(edit.id);
  if (edit.action === 'delete') return record === undefined;
  if (edit.type === 'link') return isLinkAccountedFor(edit, result);
  if (!record && !isExpectedToBeMissing(edit.id, result)) return false;
  const fieldNames = TEXT_FIELDS.filter((name) => name in edit.fields);
  return fieldNames.every((name) => isTextAccountedFor(edit, name, result));
}

function isTextAccountedFor(
  edit: AcknowledgedEdit,
  name: string,
  result: SimulationResult,
): boolean {
  const writes = result.writes.filter(({ storedRecord }) => storedRecord.id === edit.id);
  const firstWrite = writes.find(({ fields }) => fields[name] === edit.fields[name]);
  const laterRecords: Fields[] = writes
    .map(({ storedRecord }) => storedRecord)
    .filter(({ version }) => firstWrite && version >= firstWrite.storedRecord.version)
    .concat(result.serverRecords[edit.type].get(edit.id) ?? []);

  return laterRecords.every((record) => {
    const storedEdit = result.edits.find(({ fields }) => fields[name] === record[name]);
    return storedEdit && (storedEdit === edit || canOverwrite(storedEdit, edit, result));
  });
}

function isLinkAccountedFor(edit: AcknowledgedEdit, result: SimulationResult): boolean {
  const { fromId, toId } = edit.fields;
  const hasSameRecords = (link?: Fields) => link?.fromId === fromId && link?.toId === toId;
  const isUnlinking = (other: AcknowledgedEdit) =>
    other.action === 'delete' && hasSameRecords(other.seenRecord);
  return (
    [...result.serverRecords.link.values()].some(hasSameRecords) ||
    [fromId, toId].some((id) => isExpectedToBeMissing(id, result)) ||
    result.edits.some((other) => isUnlinking(other) && !isKnownTo(other, edit, result))
  );
}

function isExpectedToBeMissing(id: unknown, { edits, rejections }: SimulationResult): boolean {
  return (
    edits.some((edit) => edit.id === id && edit.action === 'delete') ||
    rejections.some((edit) => edit.id === id && edit.rejection.code === 'step_already_converted')
  );
}

/** storedEdit must be unknown to the user who made edit, and must not be dated before edit. */
function canOverwrite(
  storedEdit: AcknowledgedEdit,
  edit: AcknowledgedEdit,
  result: SimulationResult,
): boolean {
  // The server clamps a future updatedAt to the time of arrival, which is after realTimeMs.
  const earliestEditTimeMs = Math.min(Date.parse(edit.updatedAt), edit.realTimeMs);
  return (
    !isKnownTo(storedEdit, edit, result) && Date.parse(storedEdit.updatedAt) >= earliestEditTimeMs
  );
}

/** Returns whether the client of edit had already made other, or was showing its text. */
function isKnownTo(
  other: AcknowledgedEdit,
  edit: AcknowledgedEdit,
  { edits }: SimulationResult,
): boolean {
  if (other.clientIndex === edit.clientIndex) return edits.indexOf(other) < edits.indexOf(edit);
  return TEXT_FIELDS.some(
    (name) => name in other.fields && other.fields[name] === edit.seenRecord?.[name],
  );
}
