import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { Chip, ChipCloud } from '@/components/controls/Chip';
import { FACET_KINDS } from '@/components/filters/facetKinds';
import { useReportViewStore } from '@/store/reportViewStore';
import type { SongDetail } from '@domain/calls/songs';
import { TAG_KINDS, tagKey, tagsOfKind, type Tag } from '@domain/tags';

function openReportOn(tag: Tag) {
  useReportViewStore.setState({ facets: [tag] });
  router.dismissTo('/reports');
}

export function SongTags({ song: { tags, can } }: { song: SongDetail }) {
  const { t } = useTranslation();
  if (!can.tag) return null;
  return (
    <Card heading={t('facetTags')}>
      {tags.length === 0 ? (
        <Words tone="muted">{t('noTagsYet')}</Words>
      ) : (
        <ChipCloud>
          {TAG_KINDS.flatMap((kind) => tagsOfKind(tags, kind)).map((tag) => (
            <Chip
              key={tagKey(tag)}
              icon={FACET_KINDS[tag.kind].icon}
              label={tag.value}
              aria-label={t('reportsOnTag', { name: tag.value })}
              onPress={() => openReportOn(tag)}
            />
          ))}
        </ChipCloud>
      )}
    </Card>
  );
}
