import { useTranslation } from 'react-i18next';

import { WidgetPreview } from './WidgetPreview';
import { useWidgetEntry } from '../../hooks/useWidgetEntry';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';

export function WidgetSection() {
  const { t } = useTranslation();
  const entry = useWidgetEntry();

  return (
    <Section title={t('widgets.title')}>
      <Card>
        <WidgetPreview entry={entry} />
        <AppText variant="detail" color="textSecondary">
          {t('widgets.addHint')}
        </AppText>
      </Card>
    </Section>
  );
}
