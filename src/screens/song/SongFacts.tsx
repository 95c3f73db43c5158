import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { FactRow } from '@/components/rows/FactRow';
import { useLocale } from '@/hooks/useLocale';
import type { SongDetail } from '@domain/calls/songs';
import { writeDuration } from '@domain/duration';
import { songLanguageName } from '@domain/songLanguages';

/** A much-covered song has hundreds. */
const ISRCS_SHOWN = 8;

function isrcList(isrcs: string[]) {
  const shown = isrcs.slice(0, ISRCS_SHOWN).join('\n');
  return isrcs.length > ISRCS_SHOWN ? `${shown}\n+${isrcs.length - ISRCS_SHOWN}` : shown;
}

export function SongFacts({ song }: { song: SongDetail }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { durationSec, language, can } = song;
  const facts = [
    [t('altTitle'), song.altTitle],
    ['ISWC', song.iswc],
    [t('workCode'), song.workCode],
    ['ISRC', isrcList(song.isrcs)],
    [t('duration'), durationSec === null ? null : writeDuration(durationSec)],
    [t('songLanguage'), language && songLanguageName(language, locale)],
    [t('facetGenre'), song.genre],
  ] as const;
  return (
    <Card heading={t('songFacts')}>
      <Divided>
        {facts.map(([label, value]) => (value ? <FactRow key={label} label={label} value={value} /> : null))}
      </Divided>
      {!can.edit && (
        <Callout
          icon="lock-closed"
          tone="muted"
          text={t(can.tag ? 'songReadOnly' : 'songReadOnlyUnsigned')}
        />
      )}
    </Card>
  );
}
