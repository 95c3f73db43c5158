import { useState } from 'react';
import type { z } from 'zod';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { TextField } from '@/components/controls/TextField';
import type { TextWellProps } from '@/components/controls/TextWell';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { announce } from '@/store/noticeStore';

interface AnswerSheetProps extends Omit<SheetProps, 'children'> {
  text: string;
  field: TextWellProps & { label: string };
  rule: { schema: z.ZodType<string>; message: string };
  action: { label: string; kind: 'main' | 'danger'; done: string };
  onAnswer: (typed: string) => Promise<unknown>;
}

/** Asks for the one thing that an answer to a document needs. What is typed is kept if the sheet is closed. */
export function AnswerSheet({ text, field, rule, action, onAnswer, ...sheet }: AnswerSheetProps) {
  const [typed, setTyped] = useState('');
  const [showsError, setShowsError] = useState(false);
  const isValid = rule.schema.safeParse(typed).success;
  const answering = useSubmit(() => onAnswer(typed).then(sheet.onClose), {
    onDone: () => announce({ kind: 'done', message: action.done }),
  });
  return (
    <Sheet {...sheet}>
      <Words>{text}</Words>
      <TextField
        {...field}
        defaultValue={typed}
        onChangeText={setTyped}
        error={showsError && !isValid ? rule.message : undefined}
      />
      <PillButton
        kind={action.kind}
        label={action.label}
        isBusy={answering.isPending}
        onPress={isValid ? answering.submit : () => setShowsError(true)}
      />
    </Sheet>
  );
}
