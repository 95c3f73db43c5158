import { Field, type FieldProps } from './Field';
import { TextWell, type TextWellProps } from './TextWell';

export function TextField({ label, hint, error, ...input }: FieldProps & TextWellProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextWell aria-label={label} isWrong={Boolean(error)} {...input} />
    </Field>
  );
}
