import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { BrandCover } from '@/components/entrance/BrandCover';
import { useScreenBack } from '@/hooks/useAndroidBack';
import { useSessionStore } from '@/store/sessionStore';
import { SignInScreen } from '../sign-in';
import { BiometricsOffer } from './BiometricsOffer';

/**
 * Draws the member's screens only while the session is open. They stay mounted meanwhile, so that after
 * the gate or a new sign-in each is as it was left. Another member gets new ones.
 */
export function Doorway({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const phase = useSessionStore((session) => session.phase);
  const visit = useSessionStore((session) => session.visit);
  const isInBackground = useSessionStore((session) => session.isInBackground);
  const [ownVisit] = useState(visit);
  const isOver = visit !== ownVisit;
  const isOpen = phase === 'open';

  useEffect(() => {
    if (isOver) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: '(member)' }] } });
  }, [isOver, navigation]);
  useEffect(() => Keyboard.dismiss(), [isOpen]);
  useScreenBack(!isOpen, () => BackHandler.exitApp());

  if (isOver) return <BrandCover />;
  return (
    <>
      <View style={isOpen ? styles.drawn : styles.undrawn}>
        {/* Their sheets are drawn here, so that they go with them. */}
        <BottomSheetModalProvider>
          {children}
          {isOpen && <BiometricsOffer />}
        </BottomSheetModalProvider>
      </View>
      {(phase === 'signedOut' || phase === 'locked') && <SignInScreen />}
      {(phase === 'starting' || (isOpen && isInBackground)) && <BrandCover />}
    </>
  );
}

const styles = StyleSheet.create({
  drawn: { flex: 1 },
  undrawn: { display: 'none' },
});
