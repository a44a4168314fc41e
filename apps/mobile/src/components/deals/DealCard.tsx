import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DealStageChip } from './DealStageChip';
import type { Deal } from '../../api/types';
import { useFormatters } from '../../hooks/useLocale';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/formatters';
import { isDealOpen } from '../../lib/deals';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = { deal: Deal };

/** A deal on the board. */
export function DealCard({ deal }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const company = useRecord('company', deal.companyId);
  const closeDate = isDealOpen(deal) && deal.expectedClose;
  const details = joinDetails(
    company?.name,
    closeDate && t('records.closesOn', { date: formatDate(closeDate) }),
  );
  const openDeal = () => openRecord({ type: 'deal', id: deal.id });

  return (
    <View style={styles.card}>
      <Touchable onPress={openDeal} style={styles.summary}>
        <AppText variant="item" numberOfLines={2}>
          {deal.name}
        </AppText>
        {details ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.footer}>
        <Touchable onPress={openDeal} style={styles.value}>
          <AppText variant="strong">{formatMoney(deal.value, deal.currency)}</AppText>
        </Touchable>
        <DealStageChip deal={deal} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    paddingHorizontal: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.background,
  },
  summary: { paddingTop: theme.spacing.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
  value: { flexGrow: 1, justifyContent: 'center' },
}));
