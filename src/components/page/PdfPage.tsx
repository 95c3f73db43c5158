import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_RADIUS, MARGIN } from '@/constants/look';
import type { SavedFile } from '@/device/parts';
import type { Loaded } from '@/hooks/useLoaded';
import { useSubmit } from '@/hooks/useSubmit';
import { device } from '@/services/handedIn';
import { IconButton } from '../controls/IconButton';
import { Page, useMeasure, type PageProps } from './Page';
import { WhenLoaded } from './WhenLoaded';

/** A PDF from `useFile`, with a button that shares it. */
export function PdfPage({
  file,
  ...page
}: Omit<PageProps, 'children' | 'actions'> & { file: Loaded<SavedFile> }) {
  const { t } = useTranslation();
  const { PdfView, files } = device();
  const measure = useMeasure(true);
  const { bottom } = useSafeAreaInsets();
  const sharing = useSubmit(files.share, { isReadOnly: true });
  const [unreadable, setUnreadable] = useState<SavedFile>();
  const { data } = file;
  const shown: Loaded<SavedFile> =
    data && data === unreadable ? { ...file, data: undefined, failure: file.failure ?? 'internal' } : file;

  const share = data && (
    <IconButton icon="share-outline" label={t('share')} onPress={() => sharing.submit(data)} />
  );
  return (
    <Page loaded={file} {...page} isSingleColumn actions={share}>
      <View style={[measure, styles.frame, !page.footer && { paddingBottom: MARGIN + bottom }]}>
        <WhenLoaded loaded={shown} skeleton="document">
          {(saved) => (
            <View style={styles.paper}>
              <PdfView uri={saved.uri} title={page.title} onError={() => setUnreadable(saved)} />
            </View>
          )}
        </WhenLoaded>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },

  paper: { flex: 1, borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
