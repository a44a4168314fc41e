import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RejectedEditActions } from './RejectedEditActions';
import { useSyncState } from '../../hooks/useAccount';
import { useFormatters, useLocale } from '../../hooks/useLocale';
import { describeErrorCode } from '../../i18n/errorMessages';
import { joinDetails } from '../../i18n/formatters';
import { describeRejectedFields } from '../../i18n/rejectedFields';
import type { RejectedMutation } from '../../sync/rejections';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';

type Props = { mutation: RejectedMutation };

export function RejectedEditCard({ mutation }: Props) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const formatters = useFormatters();
  const records = useSyncState((state) => state.records);
  const fields = describeRejectedFields({ t, language, formatters, records }, mutation);
  const { recordTitle, updatedAt, rejection } = mutation;
  const typeName = describeType(t, mutation);

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="strong" role="heading" numberOfLines={2}>
          {recordTitle || typeName}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(recordTitle && typeName, formatters.formatDateTime(updatedAt))}
        </AppText>
      </View>
      <Notice tone="error" message={describeErrorCode(t, rejection.code)} />
      {fields.map(({ name, label, value, error }) => (
        <View key={name}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          {value ? <AppText selectable>{value}</AppText> : null}
          {error ? (
            <AppText variant="detail" color="danger">
              {error}
            </AppText>
          ) : null}
        </View>
      ))}
      <RejectedEditActions mutation={mutation} />
    </Card>
  );
}

function describeType(t: TFunction, { type }: RejectedMutation): string {
  switch (type) {
    case 'link':
    case 'next_step':
    case 'speaker':
    case 'inbox_item':
      return t(`sync.type.${type}`);
    default:
      return t(`records.type.${type}`);
  }
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md, marginVertical: theme.spacing.sm },
}));
