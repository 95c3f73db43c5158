import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

interface TouchPlotProps {
  /** The whole chart in words. */
  description: string;
  onWidth: (width: number) => void;
  onTouch: (x: number, y: number) => void;
  children: ReactNode;
}

/** A chart's surface: read by sliding a finger over it, or as one text by a screen reader. */
export function TouchPlot({ description, onWidth, onTouch, children }: TouchPlotProps) {
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      // A tab that is out of view measures nothing, and should come back as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.plot}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only', userSelect: 'none' },
});
