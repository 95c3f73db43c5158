import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GAP } from '@/constants/look';
import type { Loaded } from '@/hooks/useLoaded';
import { Page, useMeasure, type PageProps } from './Page';
import { useScrolling } from './useScrolling';
import { WhenLoaded, type WhenLoadedProps } from './WhenLoaded';

/** Room between the keyboard and the field in use, for its error and the page's footer. */
const KEYBOARD_CLEARANCE = 132;

/** A page of cards. It scrolls the field in use clear of the keyboard. */
export function ScrollPage({ children, ...page }: PageProps) {
  const measure = useMeasure(page.isSingleColumn);
  // A tab has its fields in sheets, and is drawn sooner without watching the keyboard.
  const Scroller = page.isTab ? ScrollView : KeyboardAwareScrollView;
  const { refreshControl, paddingBottom } = useScrolling(page);
  return (
    <Page {...page}>
      <Scroller
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[measure, styles.content, { paddingBottom }]}
      >
        {children}
      </Scroller>
    </Page>
  );
}

type AnswerPageProps<Data> = Omit<PageProps, 'children'> & WhenLoadedProps<Data> & { loaded: Loaded<Data> };

/** A page that shows one call's answer. */
export function AnswerPage<Data>({ skeleton, children, ...page }: AnswerPageProps<Data>) {
  return (
    <ScrollPage {...page}>
      <WhenLoaded loaded={page.loaded} skeleton={skeleton}>
        {children}
      </WhenLoaded>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
});
