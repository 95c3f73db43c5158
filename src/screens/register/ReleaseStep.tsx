import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Words } from '@/components/basics/Words';
import { currentYear } from '@/utils/draftEntry';
import { FIRST_YEAR } from '@domain/calendar';
import { latestReleaseYear } from '@domain/tags';
import { AttachmentCard } from './AttachmentCard';
import { DraftInput, DraftTag } from './DraftInput';
import type { DraftForm } from './form';

export function ReleaseStep({ form }: { form: DraftForm }) {
  const { t } = useTranslation();
  return (
    <>
      <AttachmentCard form={form} />
      <Card heading={t('draftRelease')}>
        <DraftTag form={form} field="album" kind="album" />
        <DraftTag
          form={form}
          field="releaseYear"
          kind="year"
          rule={t('tagBadYear', { first: FIRST_YEAR, limit: latestReleaseYear(currentYear()) })}
        />
        <DraftInput
          form={form}
          field="isrc"
          label="ISRC"
          placeholder={t('draftOptional')}
          autoCapitalize="characters"
          rule={t('draftIsrcRule')}
        />
        <Words variant="small" tone="muted">
          {t('draftReleaseHint')}
        </Words>
      </Card>
    </>
  );
}
