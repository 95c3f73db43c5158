import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

const TYPEFACES = { ...Ionicons.font, Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Whether the fonts are in. One that fails to load does not hold the app back. */
export function useTypefaces() {
  const [isLoaded, error] = useFonts(TYPEFACES);
  return isLoaded || error !== null;
}
