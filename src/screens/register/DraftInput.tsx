import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/controls/Field';
import { TextField } from '@/components/controls/TextField';
import type { TextWellProps } from '@/components/controls/TextWell';
import { TagField } from '@/components/songs/TagField';
import { isFieldValid, type DraftField } from '@/utils/draftEntry';
import { LIMITS } from '@domain/limits';
import type { TagKind } from '@domain/tags';
import type { DraftForm } from './form';

interface Binding {
  form: DraftForm;
  field: DraftField;
  /** The error, where the field is more than a text that may be too long. */
  rule?: string;
}

/** A field's error shows once it has been left, and goes as soon as it is mended. */
function useDraftField({ form: { draft, change, showsErrors }, field, rule }: Binding) {
  const { t } = useTranslation();
  const [wasLeft, setLeft] = useState(false);
  const isWrong = (wasLeft || showsErrors) && !isFieldValid(draft, field);
  return {
    value: draft[field],
    error: isWrong ? (rule ?? t('tagTooLong', { limit: LIMITS.nameLength })) : undefined,
    onChange: (text: string) => change({ [field]: text }),
    onBlur: () => setLeft(true),
  };
}

export function DraftInput({ form, field, rule, ...input }: Binding & FieldProps & TextWellProps) {
  const { onChange, ...bound } = useDraftField({ form, field, rule });
  return (
    <TextField autoCapitalize="words" autoCorrect={false} {...input} {...bound} onChangeText={onChange} />
  );
}

/** An optional field that becomes a tag. */
export function DraftTag({ kind, ...binding }: Binding & { kind: TagKind }) {
  const { t } = useTranslation();
  return <TagField kind={kind} placeholder={t('draftOptional')} {...useDraftField(binding)} />;
}
