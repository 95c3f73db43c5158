import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { TextButton } from '@/components/controls/TextButton';
import { useAnswer } from '@/hooks/useAnswer';
import { useLocale } from '@/hooks/useLocale';
import { uploadProgress } from '@/store/draftUpload';
import type { SongDraft } from '@/utils/songDraft';
import { listSongs } from '@domain/calls/songs';
import { CONSENT, DOCUMENT_TITLES } from '@domain/consent';
import { foldText } from '@domain/text';
import { DraftInput } from './DraftInput';
import type { DraftForm } from './form';
import { Review } from './Review';

function SameTitleWarning({ draft }: { draft: SongDraft }) {
  const { t } = useTranslation();
  const twin = useAnswer(listSongs, { q: draft.title }).data?.items.find(
    ({ id, title }) => id !== draft.id && foldText(title) === foldText(draft.title),
  );
  return (
    twin && <Callout icon="warning" tone="waiting" text={t('sameTitleWarning', { title: twin.title })} />
  );
}

export function SignStep({ form }: { form: DraftForm }) {
  const { t } = useTranslation();
  const { slot, draft } = form;
  const locale = useLocale();
  const preview = (
    <TextButton
      label={t('viewDeclaration')}
      disabled={draft.attachment !== null && uploadProgress(draft.attachment) < 1}
      onPress={() => router.push(`/declaration/${slot}`)}
    />
  );
  return (
    <>
      <SameTitleWarning draft={draft} />
      <Review form={form} />
      <Card heading={DOCUMENT_TITLES.declaration[locale]} action={preview}>
        <Words>{CONSENT.declaration[locale]}</Words>
        <DraftInput
          // Submitting without a name brings the field into view.
          key={String(form.showsErrors)}
          autoFocus={form.showsErrors}
          form={form}
          field="typedName"
          label={t('typedName')}
          autoComplete="name"
          rule={t('typedNameRule')}
        />
        <Words variant="small" tone="muted">
          {t('afterSubmitHint')}
        </Words>
      </Card>
    </>
  );
}
