import { countBy, orderBy, uniqBy, xorBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { Field } from '@/components/controls/Field';
import { FACET_KINDS } from '@/components/filters/facetKinds';
import type { ListedSong } from '@domain/calls/songs';
import { tagKey, type Tag } from '@domain/tags';

const MOST_OFFERED = 50;

interface TagsToRemoveProps {
  songs: ListedSong[];
  chosen: Tag[];
  onChange: (tags: Tag[]) => void;
}

/** The tags that the songs have, those on most of them first. */
export function TagsToRemove({ songs, chosen, onChange }: TagsToRemoveProps) {
  const { t } = useTranslation();
  const all = songs.flatMap(({ tags }) => tags);
  if (all.length === 0) return null;
  const uses = countBy(all, tagKey);
  const offered = orderBy(uniqBy(all, tagKey), [(tag) => uses[tagKey(tag)]], ['desc']).slice(0, MOST_OFFERED);
  const chosenKeys = chosen.map(tagKey);
  return (
    <View style={styles.field}>
      <Field label={t('tagsToRemove')}>
        <ChipRow>
          {offered.map((tag) => (
            <Chip
              key={tagKey(tag)}
              icon={FACET_KINDS[tag.kind].icon}
              label={tag.value}
              aria-label={t('removeTag', { name: tag.value })}
              isOn={chosenKeys.includes(tagKey(tag))}
              onPress={() => onChange(xorBy(chosen, [tag], tagKey))}
            />
          ))}
        </ChipRow>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 8 },
});
