import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meeting } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

type Props = { meeting: Meeting };

export function SpokenLanguageChip({ meeting }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('recorder.spokenLanguage');
  const getLabel = (language: Meeting['language']) =>
    language ? LANGUAGE_NAMES[language] : t('recorder.detectLanguage');

  return (
    <>
      <Chip
        icon="language"
        label={getLabel(meeting.language)}
        accessibilityLabel={`${title}: ${getLabel(meeting.language)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: getLabel(value) }))}
          value={meeting.language}
          onSelect={(language) => updateRecord('meeting', meeting.id, { language })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
