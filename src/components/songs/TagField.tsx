import { differenceBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/hooks/useAnswer';
import { listFacets } from '@domain/calls/facets';
import { COMMON_GENRES, tagKey, tagsOfKind, type Tag, type TagKind } from '@domain/tags';
import { foldText } from '@domain/text';
import { Chip, ChipRow } from '../controls/Chip';
import { Field } from '../controls/Field';
import { TextWell, type TextWellProps } from '../controls/TextWell';
import { FACET_KINDS } from '../filters/facetKinds';

const MOST_SUGGESTED = 20;
const PICK_LIST = COMMON_GENRES.map((value): Tag => ({ kind: 'genre', value }));

interface TagFieldProps extends Omit<TextWellProps, 'onChange'> {
  kind: TagKind;
  label?: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
  /** What a tap on a suggestion does, where that is not filling the field. */
  onPick?: (value: string) => void;
  /** Tags that need no suggesting. */
  taken?: readonly Tag[];
  /** Between the label and the input. */
  children?: ReactNode;
}

/** The tags in use that match what is typed, most used first, and then the genres of the pick list. */
function useSuggestions(kind: TagKind, typed: string, taken: readonly Tag[]) {
  const inUse = useAnswer(listFacets, {}).data?.tags ?? [];
  const wanted = foldText(typed);
  const matching = (tags: Tag[]) =>
    differenceBy(tagsOfKind(tags, kind), taken, tagKey)
      .filter(({ value }) => value !== typed && foldText(value).includes(wanted))
      .slice(0, MOST_SUGGESTED);
  return uniqBy([...matching(inUse), ...matching(PICK_LIST)], tagKey).map(({ value }) => value);
}

/** A text field for one kind of tag, with suggestions that are one tap away. */
export function TagField(props: TagFieldProps) {
  const { t } = useTranslation();
  const { kind, label, value, error, onChange, onPick = onChange, taken = [], children, ...input } = props;
  const suggestions = useSuggestions(kind, value, taken);
  const name = label ?? t(FACET_KINDS[kind].labelKey);
  return (
    <View style={styles.field}>
      <Field label={name} error={error}>
        {children}
        <TextWell
          aria-label={name}
          inputMode={kind === 'year' ? 'numeric' : 'text'}
          autoCorrect={false}
          {...input}
          value={value}
          isWrong={Boolean(error)}
          onChangeText={onChange}
        />
      </Field>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} icon="add" label={suggestion} onPress={() => onPick(suggestion)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
