import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';
import type { Tone } from '@/constants/look';
import { useEntrance } from '@/hooks/useEntrance';
import { usePalette } from '@/hooks/usePalette';
import { barScale } from '@/utils/barScale';
import { Words } from '../basics/Words';
import { IconButton } from '../controls/IconButton';
import { TouchPlot } from './TouchPlot';

const HEIGHT = 132;
const PADDING = 6;
const BAR_GAP = 2;
const MOST_BAR_WIDTH = 28;
const GROW = { from: { transform: [{ scaleY: 0 }] }, to: { transform: [{ scaleY: 1 }] } };
const GROW_MS = 500;

export interface ChartColumn {
  /** Under the column: a letter or two, on one or two lines. */
  label: string;
  /** The column in words, for the chart's text equivalent. */
  description: string;
  /** A hollow bar is told from a filled one without colour. */
  bars: { value: number; tone?: Tone; isHollow?: boolean }[];
}

interface ColumnChartProps {
  columns: ChartColumn[];
  selected: number;
  onSelect: (index: number) => void;
  /** Reads out the selected column, between the buttons that step through the columns. */
  children: React.ReactNode;
}

/** Bars in columns. Touching or sliding over a column selects it. */
export function ColumnChart({ columns, selected, onSelect, children }: ColumnChartProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const slot = width / columns.length;
  const values = columns.flatMap(({ bars }) => bars.map(({ value }) => value));
  const { baseline, extentOf } = barScale(values, PADDING, HEIGHT - PADDING);
  const growing = useEntrance(GROW, GROW_MS);

  const handleTouch = (x: number) => onSelect(clamp(Math.floor(x / slot), 0, columns.length - 1));

  const drawColumn = ({ bars }: ChartColumn, index: number) => {
    const step = Math.min(MOST_BAR_WIDTH, (slot * 0.76) / bars.length);
    const left = slot * (index + 0.5) - (step * bars.length - BAR_GAP) / 2;
    return bars.map(({ value, tone = 'accent', isHollow }, place) => (
      <Rect
        key={`${index}.${place}`}
        x={left + place * step}
        width={step - BAR_GAP}
        {...extentOf(value)}
        rx={Math.min(4, step / 4)}
        fill={palette[tone]}
        fillOpacity={isHollow ? 0.15 : 1}
        stroke={isHollow ? palette[tone] : 'none'}
      />
    ));
  };

  return (
    <View style={styles.chart}>
      <TouchPlot
        description={columns.map(({ description }) => description).join('; ')}
        onWidth={setWidth}
        onTouch={handleTouch}
      >
        <View
          style={[styles.marker, { left: slot * selected, width: slot, backgroundColor: palette.well }]}
        />
        <Animated.View style={[styles.bars, { transformOrigin: [0, baseline, 0] }, growing]}>
          {width > 0 && (
            <Svg aria-hidden width={width} height={HEIGHT}>
              <Line x2={width} y1={baseline} y2={baseline} stroke={palette.muted} strokeOpacity={0.35} />
              {columns.map(drawColumn)}
            </Svg>
          )}
        </Animated.View>
        <View style={styles.labels}>
          {columns.map(({ label }, index) => (
            <Words
              key={index}
              variant="caption"
              tone={index === selected ? 'text' : 'muted'}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Words>
          ))}
        </View>
      </TouchPlot>
      <View style={styles.readout}>
        <View aria-live="polite" style={styles.values}>
          {children}
        </View>
        <View style={styles.steps}>
          <IconButton
            icon="chevron-back"
            label={t('earlier')}
            disabled={selected === 0}
            onPress={() => onSelect(selected - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('later')}
            disabled={selected === columns.length - 1}
            onPress={() => onSelect(selected + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  marker: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8 },
  bars: { height: HEIGHT },
  labels: { flexDirection: 'row', paddingBottom: 4 },
  label: { flex: 1, fontSize: 11, lineHeight: 14, textAlign: 'center' },
  readout: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  values: { flexGrow: 1, maxWidth: '100%' },
  steps: { flexDirection: 'row', marginLeft: 'auto', marginRight: -8 },
});
