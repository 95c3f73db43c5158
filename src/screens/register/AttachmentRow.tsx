import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FileTile } from '@/components/basics/Tile';
import { ProportionBar } from '@/components/figures/ProportionBar';
import { Row } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import { uploadProgress } from '@/store/draftUpload';
import type { DraftAttachment } from '@/utils/songDraft';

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

  return (
    <Row
      leading={<FileTile fileName={attachment.fileName} />}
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
