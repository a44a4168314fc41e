import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DealCard } from './DealCard';
import type { Deal } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/formatters';
import { sumByCurrency } from '../../lib/deals';
import { AppText } from '../AppText';
import { VirtualList } from '../VirtualList';

export const COLUMN_WIDTH = 280;

type Props = { stage: Deal['stage']; deals: Deal[] };

/** One column of the board. Its header, rows and footer each draw their own part of the card. */
export function StageColumn({ stage, deals }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { formatMoney } = useFormatters();
  const { spacing, sizes } = useTheme();
  const summary = joinDetails(
    t('work.dealCount', { count: deals.length }),
    ...sumByCurrency(deals).map(({ value, currency }) => formatMoney(value, currency)),
  );

  return (
    <View testID={`stage-${stage}`} style={styles.column}>
      <VirtualList
        data={deals}
        keyExtractor={(deal) => deal.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: sizes.addButton + spacing.xxl }}
        onRefresh={session.pullChanges}
        ListHeaderComponent={
          <View style={[styles.row, styles.header]}>
            <AppText variant="strong" role="heading">
              {t(`records.stage.${stage}`)}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {summary}
            </AppText>
          </View>
        }
        renderItem={({ item: deal }) => (
          <View style={styles.row}>
            <DealCard deal={deal} />
          </View>
        )}
        ListFooterComponent={<View style={[styles.row, styles.footer]} />}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { width: COLUMN_WIDTH },
  row: {
    paddingTop: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  header: {
    paddingTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
  },
  footer: {
    height: theme.radius.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radius.card,
    borderBottomRightRadius: theme.radius.card,
  },
}));
