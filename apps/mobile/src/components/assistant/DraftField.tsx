import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CandidateList } from './CandidateList';
import type { AssistantDraft } from '../../api/types';
import { useClock } from '../../hooks/useLocale';
import { describeFieldError } from '../../i18n/errorMessages';
import { isDraftOpen } from '../../lib/drafts';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props<Draft extends AssistantDraft> = {
  draft: Draft;
  name: keyof Draft['payload'] & string;
  label: string;
  value: string | null | undefined;
  /** Replaces the general text for the error "required". */
  missingMessage?: string;
  /** Puts the value under the label, at the card's full width. */
  isMultiline?: boolean;
};

/** One row of a card. It is hidden when the field has no value, error or candidate. */
export function DraftField<Draft extends AssistantDraft>({
  draft,
  name,
  label,
  value,
  missingMessage,
  isMultiline,
}: Props<Draft>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = isDraftOpen(draft, useClock().now);
  const hasCandidates = isOpen && name in draft.candidates;
  const errorCode = isOpen && !hasCandidates ? draft.fieldErrors[name]?.[0] : undefined;
  if (!value && !errorCode && !hasCandidates) return null;

  const row = (
    <View style={isMultiline ? styles.column : styles.row}>
      <AppText variant="detail" color="textSecondary" style={!isMultiline && styles.label}>
        {label}
      </AppText>
      <View style={!isMultiline && styles.value}>
        {value ? <AppText variant={isMultiline ? 'body' : 'item'}>{value}</AppText> : null}
        {errorCode ? (
          <AppText variant="label" color="danger">
            {errorCode === 'required'
              ? (missingMessage ?? t('assistant.missing'))
              : describeFieldError(t, errorCode)}
          </AppText>
        ) : null}
      </View>
    </View>
  );

  if (errorCode) {
    return (
      <Touchable
        onPress={() => navigation.navigate('DraftForm', { id: draft.id })}
        style={styles.target}
      >
        {row}
      </Touchable>
    );
  }
  return (
    <>
      <View accessible>{row}</View>
      {hasCandidates && <CandidateList draft={draft} fieldName={name} />}
    </>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  target: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.sm },
  column: { gap: theme.spacing.xs },
  label: { width: theme.sizes.fieldLabel * runtime.fontScale, maxWidth: '50%' },
  value: { flex: 1 },
}));
