import { clamp, range } from 'es-toolkit';
import { useState } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { TouchPlot } from '@/components/figures/TouchPlot';
import { FONTS } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';
import { twoDigits } from '@domain/calendar';

export const HOURS_A_DAY = 24;
const DAYS = 7;
const DAY_LABEL_WIDTH = 32;
const ROW_HEIGHT = 20;
const HOUR_LABEL_HEIGHT = 16;
const CELL_GAP = 2;
/** A single play must stand out from none. */
const FAINTEST = 0.18;

interface WeekGridProps {
  /** A value for each hour of the week, from Monday 00:00. */
  values: number[];
  selected: number;
  description: string;
  onSelect: (hourOfWeek: number) => void;
}

export function WeekGrid({ values, selected, description, onSelect }: WeekGridProps) {
  const palette = usePalette();
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const column = (width - DAY_LABEL_WIDTH) / HOURS_A_DAY;
  const highest = Math.max(...values);

  function handleTouch(x: number, y: number) {
    const hour = clamp(Math.floor((x - DAY_LABEL_WIDTH) / column), 0, HOURS_A_DAY - 1);
    onSelect(clamp(Math.floor(y / ROW_HEIGHT), 0, DAYS - 1) * HOURS_A_DAY + hour);
  }

  return (
    <TouchPlot description={description} onWidth={setWidth} onTouch={handleTouch}>
      <Svg aria-hidden width="100%" height={DAYS * ROW_HEIGHT + HOUR_LABEL_HEIGHT}>
        {column > CELL_GAP &&
          values.map((value, index) => (
            <Rect
              key={index}
              x={DAY_LABEL_WIDTH + (index % HOURS_A_DAY) * column + 1}
              y={Math.floor(index / HOURS_A_DAY) * ROW_HEIGHT + 1}
              width={column - CELL_GAP}
              height={ROW_HEIGHT - CELL_GAP}
              rx={3}
              fill={value > 0 ? palette.accent : palette.well}
              fillOpacity={value > 0 ? FAINTEST + ((1 - FAINTEST) * value) / highest : 0.5}
              stroke={index === selected ? palette.text : 'none'}
              strokeWidth={2}
            />
          ))}
        <G fill={palette.muted} fontFamily={FONTS.medium} fontSize={11}>
          {range(DAYS).map((day) => (
            <Text key={day} y={day * ROW_HEIGHT + 14}>
              {formats.weekday(day)}
            </Text>
          ))}
          {range(0, HOURS_A_DAY, 6).map((hour) => (
            <Text key={hour} x={DAY_LABEL_WIDTH + hour * column} y={DAYS * ROW_HEIGHT + 14}>
              {`${twoDigits(hour)}:00`}
            </Text>
          ))}
        </G>
      </Svg>
    </TouchPlot>
  );
}
