import { Redirect, useLocalSearchParams } from 'expo-router';
import { PdfPage } from '@/components/page/PdfPage';
import { useFile } from '@/hooks/useFile';
import { useLocale } from '@/hooks/useLocale';
import { useDraftStore } from '@/store/draftStore';
import { toEntry } from '@/utils/draftEntry';
import type { SongDraft } from '@/utils/songDraft';
import { previewDeclaration } from '@domain/calls/registration';
import { DOCUMENT_TITLES } from '@domain/consent';

function Declaration({ draft }: { draft: SongDraft }) {
  const locale = useLocale();
  const file = useFile(previewDeclaration, toEntry(draft, locale));
  return <PdfPage title={DOCUMENT_TITLES.declaration[locale]} file={file} />;
}

/** The work declaration that the wizard's last step signs. */
export function DeclarationScreen() {
  const { slot } = useLocalSearchParams<{ slot: string }>();
  const draft = useDraftStore(({ drafts }) => drafts[slot]);
  return draft ? <Declaration draft={draft} /> : <Redirect href="/repertoire" />;
}
