import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { InPalette, useChosenPalette } from '@/hooks/usePalette';
import { queryClient } from '@/services/queries';
import { Toasts } from './Toasts';

export function Providers({ children }: { children: ReactNode }) {
  const palette = useChosenPalette();
  const { scheme, page, accent } = palette;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  // The navigator paints these between screens.
  const theme = { ...base, colors: { ...base.colors, background: page, card: page, primary: accent } };
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={theme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <InPalette value={palette}>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <Toasts />
            </InPalette>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
