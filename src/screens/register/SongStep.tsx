import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { MAX_DURATION_SEC, readDuration, writeDuration } from '@domain/duration';
import { LIMITS } from '@domain/limits';
import { DraftInput, DraftTag } from './DraftInput';
import type { DraftForm } from './form';
import { LanguageField } from './LanguageField';

export function SongStep({ form }: { form: DraftForm }) {
  const { t } = useTranslation();
  const { draft, change } = form;
  const seconds = readDuration(draft.duration);
  const isInSeconds = seconds !== null && seconds === Number(draft.duration);
  return (
    <Card>
      <DraftInput
        form={form}
        field="title"
        label={t('songTitle')}
        rule={t('draftTitleRule', { most: LIMITS.nameLength })}
      />
      <DraftInput form={form} field="altTitle" label={t('altTitle')} placeholder={t('draftOptional')} />
      <DraftInput
        form={form}
        field="duration"
        label={t('duration')}
        keyboardType="numbers-and-punctuation"
        hint={
          isInSeconds ? t('draftDurationRead', { duration: writeDuration(seconds) }) : t('draftDurationHint')
        }
        rule={t('draftDurationRule', { most: writeDuration(MAX_DURATION_SEC) })}
      />
      <LanguageField value={draft.language} onChange={(language) => change({ language })} />
      <DraftTag form={form} field="genre" kind="genre" />
    </Card>
  );
}
