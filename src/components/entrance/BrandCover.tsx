import { StyleSheet, View } from 'react-native';
import { PALETTES } from '@/constants/look';
import { BrandMark } from '../basics/BrandMark';

const MARK_SIZE = 120;

/** Hides all beneath it, and looks like the splash. */
export function BrandCover() {
  return (
    <View accessible role="img" aria-label="Songtally" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: PALETTES.brand.page },
});
