import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's Back does this in place of leaving the screen. */
export function useAndroidBack(isActive: boolean, onBack: () => void, isInFront = () => true) {
  const handleBack = useEffectEvent(() => {
    if (!isInFront()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}

/** The same for a screen, which others may cover. Focus is asked for at the press, so that it draws nothing again. */
export function useScreenBack(isActive: boolean, onBack: () => void) {
  const navigation = useNavigation();
  useAndroidBack(isActive, onBack, () => navigation.isFocused());
}
