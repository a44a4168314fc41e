import { useRoute } from '@react-navigation/native';

import { PendingEditsBar } from './PendingEditsBar';
import { RejectedEditsBar } from './RejectedEditsBar';

export function SyncBanner() {
  const { name } = useRoute();
  // Correcting an edit opens a form, which must not cover another form or the Recorder.
  const canOpenRejectedEdits =
    !name.endsWith('Form') && !['Recorder', 'RejectedEdits'].includes(name);

  return (
    <>
      <PendingEditsBar />
      {canOpenRejectedEdits && <RejectedEditsBar />}
    </>
  );
}
