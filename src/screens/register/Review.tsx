import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { TextButton } from '@/components/controls/TextButton';
import { FactRow } from '@/components/rows/FactRow';
import { OwnershipChain } from '@/components/songs/OwnershipChain';
import { useLocale } from '@/hooks/useLocale';
import { toClaim } from '@/utils/draftShares';
import { readDuration, writeDuration } from '@domain/duration';
import { readIsrc } from '@domain/identifiers';
import { toPercent } from '@domain/shares';
import { songLanguageName } from '@domain/songLanguages';
import { tidyText } from '@domain/text';
import { AttachmentRow } from './AttachmentRow';
import type { DraftForm } from './form';

/** The draft as the server will read it. */
export function Review({ form: { draft, change } }: { form: DraftForm }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const facts: [label: string, value: string][] = [
    [t('songTitle'), draft.title],
    [t('altTitle'), draft.altTitle],
    [t('duration'), writeDuration(readDuration(draft.duration) ?? 0)],
    [t('songLanguage'), songLanguageName(draft.language, locale)],
    [t('facetGenre'), draft.genre],
    [t('facetAlbum'), draft.album],
    [t('facetYear'), draft.releaseYear],
    ['ISRC', readIsrc(draft.isrc) ?? ''],
  ];
  const shares = draft.shares.map((share) => ({
    ...share,
    isMember: share.partyId !== null,
    percent: toPercent(toClaim(share).hundredths),
  }));
  return (
    <>
      <Card
        heading={t('stepSong')}
        action={<TextButton label={t('changeStep')} onPress={() => change({ step: 0 })} />}
      >
        <Divided>
          {facts.map(
            ([label, value]) =>
              value.trim() !== '' && <FactRow key={label} label={label} value={tidyText(value)} />,
          )}
          {draft.attachment && <AttachmentRow attachment={draft.attachment} />}
        </Divided>
      </Card>
      <OwnershipChain shares={shares} />
    </>
  );
}
