import { FONTS, TOUCH_TARGET } from '@/constants/look';
import type { DatePickerProps } from '@/device/parts';
import { usePalette } from '@/hooks/usePalette';
import { dateSchema } from '@domain/calls/fields';

export function BrowserDatePicker({ label, value, max, onChange }: DatePickerProps) {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      // A half-typed date is not passed on, so the field must be free to differ from `value` while in use.
      ref={(input) => {
        if (input && input !== document.activeElement) input.value = value;
      }}
      max={max}
      onChange={({ target }) => dateSchema.safeParse(target.value).success && onChange(target.value)}
      style={{
        minHeight: TOUCH_TARGET + 4,
        padding: '0 12px',
        border: 0,
        borderRadius: 10,
        font: `16px ${FONTS.regular}`,
        color: palette.text,
        background: palette.well,
        colorScheme: palette.scheme,
      }}
    />
  );
}
