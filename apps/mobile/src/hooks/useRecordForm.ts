import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from './useAccount';
import type { FieldErrors } from '../api/errors';
import type { CreateFieldsByType, LinkableType, UpdateFieldsByType } from '../api/types';
import { buildLinkFields } from '../lib/links';
import type { RecordFormParams } from '../navigation/types';
import type { Mutation, MutationFields } from '../sync/mutations';

/** The props of each record type's form. The form closes its screen once onSubmit resolves. */
export type RecordFormProps<Type extends LinkableType> = {
  title: string;
  initialValues: Partial<CreateFieldsByType[Type]>;
  initialErrors?: FieldErrors;
  onSubmit: (values: CreateFieldsByType[Type], changedValues: UpdateFieldsByType[Type]) => unknown;
};

/** Connects a form to the mutation queue: to create, to edit, or to correct a rejected edit. */
export function useRecordForm<Type extends LinkableType>(
  type: Type,
  { id, initialValues, linkTo, rejectedSequence }: RecordFormParams<Type> = {},
): RecordFormProps<Type> {
  const { t } = useTranslation();
  const session = useSession();
  // A change that arrives while the form is open must not replace what the user is typing.
  const [{ records, mutations }] = useState(session.store.getState);
  const record = id ? records[type].get(id) : undefined;
  const rejectedMutation = mutations.find((mutation) => mutation.sequence === rejectedSequence);
  const rejectedFields = rejectedMutation && getFieldsToCorrect(rejectedMutation, record?.notes);

  function createRecord(values: CreateFieldsByType[Type]): void {
    const newId = session.createRecord(type, { ...initialValues, ...values });
    if (linkTo) session.createRecord('link', buildLinkFields({ type, id: newId }, linkTo));
  }

  const typeName: LinkableType = type;
  return {
    title: t(record ? `records.edit.${typeName}` : `records.new.${typeName}`),
    initialValues: { ...record, ...initialValues, ...rejectedFields } as Partial<
      CreateFieldsByType[Type]
    >,
    initialErrors: rejectedMutation?.rejection?.fieldErrors,
    onSubmit(values, changedValues) {
      if (rejectedMutation) {
        session.correctMutation(rejectedMutation, { ...rejectedFields, ...changedValues });
      } else if (record) {
        session.updateRecord(type, record.id, changedValues);
      } else {
        createRecord(values);
      }
    },
  };
}

/** For notes that lost to a later edit, the form starts with both texts. */
function getFieldsToCorrect({ fields, rejection }: Mutation, currentNotes = ''): MutationFields {
  if (rejection?.code !== 'notes_conflict') return fields;
  return { notes: [currentNotes, fields.notes].filter(Boolean).join('\n\n') };
}
