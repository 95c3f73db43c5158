import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../parts';

export function PhonePdfView({ uri, title, onError }: PdfViewProps) {
  return (
    <View aria-label={title} style={styles.fill}>
      <Pdf source={{ uri }} trustAllCerts={false} fitPolicy={0} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
