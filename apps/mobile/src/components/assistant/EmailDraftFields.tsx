import { useTranslation } from 'react-i18next';

import { DraftField } from './DraftField';
import { useRecord } from '../../hooks/useRecords';
import type { DraftOf } from '../../lib/drafts';
import { getSenderName } from '../../lib/inboxItems';

type Props = { draft: DraftOf<'send_email'> };

export function EmailDraftFields({ draft }: Props) {
  const { t } = useTranslation();
  const { to, subject, body, replyToItemId } = draft.payload;
  const originalItem = useRecord('inbox_item', replyToItemId);

  return (
    <>
      <DraftField
        draft={draft}
        name="replyToItemId"
        label={t('assistant.fields.replyTo')}
        value={originalItem && getSenderName(originalItem)}
      />
      <DraftField draft={draft} name="to" label={t('assistant.fields.to')} value={to.join(', ')} />
      <DraftField
        draft={draft}
        name="subject"
        label={t('assistant.fields.subject')}
        value={subject}
      />
      <DraftField
        draft={draft}
        name="body"
        label={t('assistant.fields.body')}
        value={body}
        isMultiline
      />
    </>
  );
}
