import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagForm } from '@/hooks/useTagForm';
import { tagKey, TAGS_PER_SONG, tagsOfKind, type TagKind } from '@domain/tags';
import { Words } from '../basics/Words';
import { Chip, ChipCloud } from '../controls/Chip';
import { TextButton } from '../controls/TextButton';
import { TagField } from './TagField';
import { tagProblemText } from './words';

function useTagInput(form: TagForm, kind: TagKind) {
  const { t } = useTranslation();
  const problem = form.problemOf(kind);
  return {
    kind,
    value: form.textOf(kind),
    error: problem && tagProblemText(t, problem),
    onChange: (text: string) => form.type(kind, text),
  };
}

interface TagListFieldProps {
  form: TagForm;
  kind: TagKind;
  label?: string;
  placeholder: string;
}

function TagListField({ form, kind, ...words }: TagListFieldProps) {
  const { t } = useTranslation();
  const input = useTagInput(form, kind);
  const added = tagsOfKind(form.added, kind);
  const handleAdd = () => form.add({ kind, value: input.value });
  const after = input.value.trim() ? (
    <TextButton label={t('add')} onPress={handleAdd} />
  ) : (
    <Words variant="caption" tone="muted" tabular>
      {added.length}/{TAGS_PER_SONG[kind]}
    </Words>
  );
  return (
    <TagField
      {...input}
      {...words}
      taken={added}
      after={after}
      blurOnSubmit={false}
      onSubmitEditing={handleAdd}
      onPick={(value) => form.add({ kind, value })}
    >
      {added.length > 0 && (
        <View style={styles.added}>
          <ChipCloud>
            {added.map((tag) => (
              <Chip
                key={tagKey(tag)}
                isOn
                role="button"
                label={tag.value}
                aria-label={t('removeTag', { name: tag.value })}
                endIcon="close"
                onPress={() => form.remove(tag)}
              />
            ))}
          </ChipCloud>
        </View>
      )}
    </TagField>
  );
}

/** The fields of every kind of tag, for one song or for many. */
export function TagFields({ form }: { form: TagForm }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <TagField {...useTagInput(form, 'album')} />
      <TagListField form={form} kind="genre" placeholder={t('genrePlaceholder')} />
      <TagField {...useTagInput(form, 'year')} />
      <TagListField
        form={form}
        kind="custom"
        label={t('customTags')}
        placeholder={t('customTagPlaceholder')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20 },
  added: { paddingVertical: 2 },
});
