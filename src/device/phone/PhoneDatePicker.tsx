import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ChoiceButton } from '@/components/controls/ChoiceButton';
import { TOUCH_TARGET } from '@/constants/look';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';
import { localDate } from '@/utils/localDate';
import type { DatePickerProps } from '../parts';

export function PhoneDatePicker({ label, value, max, onChange }: DatePickerProps) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const formats = useFormats();
  const picker = {
    value: parseISO(value),
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date)),
  };

  // Android's picker is a dialog, with no field of its own.
  if (Platform.OS === 'android') {
    const handlePress = () => DateTimePickerAndroid.open(picker);
    return <ChoiceButton label={label} value={formats.date(value)} onPress={handlePress} />;
  }
  return (
    <DateTimePicker
      {...picker}
      aria-label={label}
      display="compact"
      locale={i18n.language}
      accentColor={palette.accent}
      themeVariant={palette.scheme}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET },
});
