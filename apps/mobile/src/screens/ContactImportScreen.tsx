import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ImportConfirmation } from '../components/contactImport/ImportConfirmation';
import { ImportPreviewList } from '../components/contactImport/ImportPreviewList';
import { LoadingState } from '../components/LoadingState';
import { ScrollContent } from '../components/ScrollContent';
import { StackScreen } from '../components/StackScreen';
import { StatusMessage } from '../components/StatusMessage';
import { useImportPreview } from '../hooks/useImportPreview';
import { describeError } from '../i18n/errorMessages';

export function ContactImportScreen() {
  const { t } = useTranslation();
  const { preview, chooseFile, previewFile } = useImportPreview();
  const footer = preview.status === 'ready' && (
    <ImportConfirmation file={preview.file} contactCount={preview.result.contacts.length} />
  );

  return (
    <StackScreen title={t('contactImport.title')} backIcon="close" footer={footer}>
      {preview.status === 'idle' && (
        <ScrollContent>
          <StatusMessage
            icon="people-outline"
            title={t('contactImport.introTitle')}
            message={t('contactImport.intro')}
          >
            <Button label={t('contactImport.chooseFile')} onPress={chooseFile} />
          </StatusMessage>
        </ScrollContent>
      )}
      {preview.status === 'loading' && <LoadingState />}
      {(preview.status === 'refused' || preview.status === 'failed') && (
        <ScrollContent>
          <StatusMessage
            icon="alert-circle-outline"
            title={t('contactImport.failed')}
            message={
              preview.status === 'refused'
                ? t(`contactImport.fileErrors.${preview.code}`)
                : describeError(t, preview.error)
            }
          >
            {preview.status === 'failed' && (
              <Button label={t('common.retry')} onPress={() => previewFile(preview.file)} />
            )}
            <Button
              variant="secondary"
              label={t('contactImport.chooseOtherFile')}
              onPress={chooseFile}
            />
          </StatusMessage>
        </ScrollContent>
      )}
      {preview.status === 'ready' && (
        <ImportPreviewList result={preview.result} onChooseFile={chooseFile} />
      )}
    </StackScreen>
  );
}
