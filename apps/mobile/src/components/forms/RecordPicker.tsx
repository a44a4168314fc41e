import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { LinkableType, RecordReference } from '../../api/types';
import { useCreateNamedRecord } from '../../hooks/useCreateNamedRecord';
import { useMatchingRecords } from '../../hooks/useMatchingRecords';
import { MAX_NAME_LENGTH } from '../../lib/fieldSchemas';
import { getRecordTitle } from '../../lib/records';
import { foldText } from '../../lib/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SearchBox } from '../SearchBox';
import { SectionedList } from '../SectionedList';
import { Sheet } from '../Sheet';
import { RecordOption } from './RecordOption';

type Props<Type extends LinkableType> = {
  title: string;
  types: readonly [Type, ...Type[]];
  selectedId?: string | null;
  excludedIds?: readonly string[];
  /** An option that is not a record, such as "Me" or "No link". */
  extraOption?: { label: string; onSelect: () => void };
  /** Shown above the options while the query is blank. */
  suggestions?: ReactElement;
  onSelect: (reference: RecordReference<Type>) => void;
  /** Also called when an option is selected. */
  onClose: () => void;
};

/** A searchable sheet for choosing a record of one of types, or creating one by name. */
export function RecordPicker<Type extends LinkableType>({
  title,
  types,
  selectedId,
  excludedIds,
  extraOption,
  suggestions,
  onSelect,
  onClose,
}: Props<Type>) {
  const { t } = useTranslation();
  const createNamedRecord = useCreateNamedRecord();
  const [type, setType] = useState(types[0]);
  const [query, setQuery] = useState('');
  const matches = useMatchingRecords<LinkableType>(type, query);
  const options = matches.filter((record) => !excludedIds?.includes(record.id));
  const name = query.trim();
  // An excluded record counts too, or the sheet would offer to create its duplicate.
  const isNewName =
    name !== '' && !matches.some((record) => foldText(getRecordTitle(record)) === foldText(name));

  function selectRecord(id: string): void {
    onClose();
    onSelect({ type, id });
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {types.length > 1 && (
        <View style={styles.types}>
          <ChipRow isScrollable>
            {types.map((option) => (
              <Chip
                key={option}
                role="tab"
                label={t(`records.types.${option as LinkableType}`)}
                isSelected={option === type}
                onPress={() => setType(option)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <SearchBox
        value={query}
        placeholder={t('forms.searchOrCreate')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setQuery}
      />
      {isNewName && (
        <Button
          variant="secondary"
          icon="add"
          label={t('forms.createNamed', { name })}
          onPress={() => selectRecord(createNamedRecord(type, name))}
        />
      )}
      {name === '' && extraOption && (
        <Button
          variant="secondary"
          label={extraOption.label}
          onPress={() => {
            onClose();
            extraOption.onSelect();
          }}
        />
      )}
      <SectionedList
        sections={[{ key: 'options', items: options }]}
        contentContainerStyle={{ padding: 0 }}
        renderItem={(record) => (
          <RecordOption
            record={record}
            isSelected={record.id === selectedId}
            onPress={() => selectRecord(record.id)}
          />
        )}
        ListHeaderComponent={name === '' ? suggestions : null}
        ListEmptyComponent={
          name === '' ? (
            <AppText color="textSecondary" isCentered>
              {t('forms.noOptions')}
            </AppText>
          ) : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The negative margin cancels the sheet's padding, so that the chips scroll from edge to edge.
  types: { marginHorizontal: -theme.spacing.lg },
}));
