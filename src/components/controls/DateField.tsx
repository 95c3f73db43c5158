import type { DatePickerProps } from '@/device/parts';
import { device } from '@/services/handedIn';
import { Field, type FieldProps } from './Field';

export function DateField({ hint, error, ...picker }: FieldProps & DatePickerProps) {
  const { DatePicker } = device();
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <DatePicker {...picker} />
    </Field>
  );
}
