import { useTranslation } from 'react-i18next';

import type { Language } from '../../api/types';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { OptionSheet } from '../OptionSheet';

type Props = {
  language: Language | null;
  onSelect: (language: Language) => void;
  onClose: () => void;
};

export function LanguageSheet({ language, onSelect, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <OptionSheet
      title={t('meetings.processing.otherLanguage')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onSelect={(value) => value && onSelect(value)}
      onClose={onClose}
    />
  );
}
