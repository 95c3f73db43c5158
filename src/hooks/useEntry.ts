import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import * as z from 'zod';

/** The props of a form's field. `rule` is its error, shown from the first try to submit until it is mended. */
export function useEntry<Fields extends FieldValues, Checked>(
  control: Control<Fields, unknown, Checked>,
  name: FieldPath<Fields>,
  rule: string,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChangeText: field.onChange, error: fieldState.invalid ? rule : undefined };
}

/** A form of one text field. */
export function useSoleEntry(
  schema: z.ZodType<string, string>,
  { rule, initial = '', onValid }: { rule: string; initial?: string; onValid: (text: string) => void },
) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initial },
  });
  const entry = useEntry(control, 'text', rule);
  return { entry, handleSubmit: () => void handleSubmit(({ text }) => onValid(text))() };
}
