import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/basics/Tile';
import { ProportionBar } from '@/components/figures/ProportionBar';
import { Row } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import { uploadProgress } from '@/store/draftUpload';
import type { DraftAttachment } from '@/utils/songDraft';
import { contentTypeOf } from '@domain/attachments';

export function AttachmentRow({
  attachment,
  trailing,
}: {
  attachment: DraftAttachment;
  trailing?: ReactNode;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const progress = uploadProgress(attachment);
  const isAudio = contentTypeOf(attachment.fileName).startsWith('audio/');
  return (
    <Row
      leading={<IconTile icon={isAudio ? 'musical-note' : 'document-text'} />}
      title={attachment.fileName}
      subtitle={
        progress < 1
          ? t('uploadProgress', { percent: formats.percent(Math.floor(progress * 100)) })
          : t('uploadDone')
      }
      trailing={trailing}
    >
      {progress < 1 && <ProportionBar proportion={progress} />}
    </Row>
  );
}
