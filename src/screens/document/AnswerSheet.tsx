import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import type { TextWellProps } from '@/components/controls/TextWell';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { useSoleEntry } from '@/hooks/useEntry';
import { useSubmit } from '@/hooks/useSubmit';
import { announce } from '@/store/noticeStore';

interface AnswerSheetProps extends Omit<SheetProps, 'children'> {
  text: string;
  field: TextWellProps & { label: string };
  rule: { schema: z.ZodType<string, string>; message: string };
  action: { label: string; kind: 'main' | 'danger'; done: string };
  onAnswer: (typed: string) => Promise<unknown>;
}

/** Asks for the one thing that an answer to a document needs. What is typed is kept if the sheet is closed. */
export function AnswerSheet({ text, field, rule, action, onAnswer, ...sheet }: AnswerSheetProps) {
  const { t } = useTranslation();
  const answering = useSubmit((typed: string) => onAnswer(typed).then(sheet.onClose), {
    messages: { too_large: t('repertoireFull') },
    onDone: () => announce({ kind: 'done', message: action.done }),
  });
  const { entry, handleSubmit } = useSoleEntry(rule.schema, {
    rule: rule.message,
    onValid: answering.submit,
  });
  return (
    <Sheet {...sheet}>
      <Words>{text}</Words>
      <TextField
        {...field}
        defaultValue={entry.value}
        error={entry.error}
        onChangeText={entry.onChangeText}
      />
      <PillButton
        kind={action.kind}
        label={action.label}
        isBusy={answering.isPending}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
