import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SongTile } from '@/components/basics/Tile';
import { PdfPage } from '@/components/page/PdfPage';
import { AnswerPage } from '@/components/page/ScrollPage';
import { DocumentBadge } from '@/components/registration/DocumentBadge';
import { RowCard } from '@/components/rows/Row';
import { useAnswer } from '@/hooks/useAnswer';
import { useFile } from '@/hooks/useFile';
import { useFormats } from '@/hooks/useFormats';
import type { Loaded } from '@/hooks/useLoaded';
import { useLocale } from '@/hooks/useLocale';
import { localDate } from '@/utils/localDate';
import { getDocument, getDocumentFile, type SongDocument } from '@domain/calls/documents';
import { DOCUMENT_TITLES } from '@domain/consent';
import { SignOrDecline } from './SignOrDecline';

/** Where the document stands. It leads to the song, which a void document no longer gives access to. */
function Standing({ state, songId, songTitle, submittedBy, typedName, signedAt }: SongDocument) {
  const { t } = useTranslation();
  const formats = useFormats();
  const progress = signedAt
    ? t('documentSignedAs', { name: typedName, date: formats.date(localDate(signedAt)) })
    : t('eventSubmitted', { name: submittedBy });
  const isVoid = state === 'void';
  return (
    <RowCard
      role="link"
      leading={<SongTile songId={songId} title={songTitle} />}
      title={songTitle}
      subtitle={isVoid ? t('documentVoidHint') : progress}
      onPress={isVoid ? undefined : () => router.push(`/song/${songId}`)}
    >
      <DocumentBadge state={state} />
    </RowCard>
  );
}

function OpenDocument({ document, loaded }: { document: SongDocument; loaded: Loaded<unknown> }) {
  const locale = useLocale();
  const { id, kind, state } = document;
  const file = useFile(getDocumentFile, { id, edition: state === 'complete' ? 'current' : 'signed' });
  return (
    <PdfPage
      title={DOCUMENT_TITLES[kind][locale]}
      loaded={loaded}
      file={file}
      controls={<Standing {...document} />}
      footer={
        state === 'awaiting_user' && <SignOrDecline document={document} isShown={file.data !== undefined} />
      }
    />
  );
}

export function DocumentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useAnswer(getDocument, { id });
  if (loaded.data) return <OpenDocument document={loaded.data} loaded={loaded} />;
  return (
    <AnswerPage title={t('documentTitle')} isSingleColumn loaded={loaded} skeleton="document">
      {() => null}
    </AnswerPage>
  );
}
