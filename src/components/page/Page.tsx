import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN, MEASURE } from '@/constants/look';
import { useIsWide } from '@/hooks/useIsWide';
import type { Loaded } from '@/hooks/useLoaded';
import { usePalette } from '@/hooks/usePalette';
import { translucent } from '@/utils/colour';
import { PageFooter } from './PageFooter';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { StatusCapsule } from './StatusCapsule';

export interface PageProps extends PageHeaderProps {
  /** The page's main call, for the status capsule and for pulling to refresh. */
  loaded?: Loaded<unknown>;
  /** The wash's colour, where it is not the accent. */
  tint?: string;
  /** Keeps one column on a wide screen, as a form does. */
  isSingleColumn?: boolean;
  /** Stays under the header while the rest scrolls. */
  controls?: ReactNode;
  /** Stays at the bottom: the page's main buttons. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The margins and greatest width of a page's content. */
export function useMeasure(isSingleColumn = false) {
  const maxWidth = useIsWide() && !isSingleColumn ? MEASURE.double : MEASURE.single;
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: MARGIN } as const;
}

/** Alone in reading the focus, so that changing screens draws nothing inside it again. */
function Main({ children }: { children: ReactNode }) {
  return (
    <View
      role="main"
      aria-hidden={!useIsFocused()}
      style={[styles.fill, { backgroundColor: usePalette().page }]}
    >
      {children}
    </View>
  );
}

/** The wash, header and status capsule around a screen. `ScrollPage` and `ListPage` add the scrolling. */
export function Page({ loaded, tint, isSingleColumn, controls, footer, children, ...header }: PageProps) {
  const palette = usePalette();
  const measure = useMeasure(isSingleColumn);
  const wash = tint ?? palette.accent;
  // A safe-area view learns its insets only once it shows, so a tab that was drawn ahead would jump.
  const { top, left, right, bottom } = useSafeAreaInsets();
  const clearance = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: footer && !header.isTab ? bottom : 0,
  };
  return (
    <Main>
      <LinearGradient
        colors={[translucent(wash, tint ? palette.wash * 2 : palette.wash), translucent(wash, 0)]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.fill, clearance]}>
        <View style={measure}>
          <PageHeader {...header} />
          <StatusCapsule outdatedSince={loaded?.outdatedSince ?? null} />
          {controls && <View style={styles.controls}>{controls}</View>}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <PageFooter isTab={header.isTab} style={measure}>
            {footer}
          </PageFooter>
        )}
      </View>
    </Main>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: GAP, paddingBottom: GAP },
});
