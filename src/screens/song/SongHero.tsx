import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { SongStatusBadge } from '@/components/songs/SongStatusBadge';
import { releaseText } from '@/components/songs/words';
import { MARGIN } from '@/constants/look';
import { useIsWide } from '@/hooks/useIsWide';
import type { SongDetail } from '@domain/calls/songs';
import { RecordSleeve } from './RecordSleeve';

/** A title with more characters is set smaller, so that it can be shown whole. */
const LONG_TITLE = 48;

export function SongHero({ song: { id, title, status, tags, can } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const release = releaseText(tags);
  const line = [styles.line, !isWide && styles.centredText];
  const button = !isWide && styles.button;
  return (
    <View style={[styles.hero, isWide && styles.beside]}>
      <RecordSleeve songId={id} title={title} />
      <View style={[styles.words, isWide ? styles.rest : styles.centred]}>
        <Words
          selectable
          role="heading"
          aria-level={2}
          variant={title.length > LONG_TITLE ? 'section' : 'title'}
          style={line}
        >
          {title}
        </Words>
        {release !== '' && (
          <Words tone="muted" numberOfLines={2} style={line}>
            {release}
          </Words>
        )}
        <SongStatusBadge status={status} />
        <View style={[styles.line, styles.actions]}>
          {can.tag && (
            <PillButton
              kind="quiet"
              icon="pricetags"
              label={t('editTags')}
              onPress={() => router.push(`/song/${id}/tags`)}
              style={button}
            />
          )}
          <PillButton
            kind="quiet"
            icon="documents"
            label={t('openDocuments')}
            onPress={() => router.push({ pathname: '/documents', params: { songId: id } })}
            style={button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: MARGIN, paddingBottom: 4 },
  beside: { flexDirection: 'row', gap: 2 * MARGIN, paddingBottom: MARGIN },
  words: { gap: 6 },
  rest: { flex: 1 },
  centred: { alignSelf: 'stretch', alignItems: 'center' },
  centredText: { textAlign: 'center' },
  line: { width: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 10 },
  button: { flexGrow: 1 },
});
