import { router, useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SongTile } from '@/components/basics/Tile';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { ListPage } from '@/components/page/ListPage';
import { DocumentBadge } from '@/components/registration/DocumentBadge';
import { RowCard } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import { useLocale } from '@/hooks/useLocale';
import { usePages } from '@/hooks/usePages';
import { localDate } from '@/utils/localDate';
import { listDocuments, type SongDocument } from '@domain/calls/documents';
import { DOCUMENT_TITLES } from '@domain/consent';

const DocumentRow = memo(function DocumentRow({
  id,
  kind,
  state,
  songId,
  songTitle,
  issuedAt,
  signedAt,
}: SongDocument) {
  const locale = useLocale();
  const date = useFormats().date(localDate(signedAt ?? issuedAt));
  return (
    <RowCard
      role="link"
      leading={<SongTile songId={songId} title={songTitle} />}
      title={songTitle}
      subtitle={`${DOCUMENT_TITLES[kind][locale]} · ${date}`}
      onPress={() => router.push(`/document/${id}`)}
    >
      <DocumentBadge state={state} />
    </RowCard>
  );
});

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { songId } = useLocalSearchParams<{ songId?: string }>();
  return (
    <ListPage
      title={t('documentsTitle')}
      loaded={usePages(listDocuments, { songId })}
      keyOf={({ id }) => id}
      renderRow={(document) => <DocumentRow {...document} />}
      empty={
        <EmptyNotice
          icon="document-text"
          title={t('noDocuments')}
          text={t(songId ? 'noSongDocumentsHint' : 'noDocumentsHint')}
        />
      }
    />
  );
}
