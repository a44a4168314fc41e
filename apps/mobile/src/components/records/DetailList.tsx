import type { ReactElement } from 'react';

import { RelatedList } from './RelatedList';
import type { RecordReference } from '../../api/types';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRelatedRecords } from '../../hooks/useRelatedRecords';
import { buildRelatedFormParams } from '../../lib/relatedRecords';

const SECTION_TYPES = ['task', 'meeting', 'inbox_item'] as const;

type Props = { reference: RecordReference; header: ReactElement; footer: ReactElement };

/** The body of the Record Detail of a deal or contact, which lists what refers to it. */
export function DetailList({ reference, header, footer }: Props) {
  const { openForm } = useRecordNavigation();
  const related = useRelatedRecords(reference);

  return (
    <RelatedList
      parentId={reference.id}
      related={related}
      types={SECTION_TYPES}
      header={header}
      footer={footer}
      onAdd={(type) => openForm(type, buildRelatedFormParams(type, reference))}
    />
  );
}
