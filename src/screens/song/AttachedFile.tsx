import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { FileTile } from '@/components/basics/Tile';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/rows/Row';
import { useShareFile } from '@/hooks/useFile';
import { getAttachmentFile } from '@domain/calls/files';
import type { SongDetail } from '@domain/calls/songs';

export function AttachedFile({ song: { id, attachment } }: { song: SongDetail }) {
  const { t } = useTranslation();
  const sharing = useShareFile(getAttachmentFile);
  if (!attachment) return null;

  const share = (
    <IconButton
      icon="share-outline"
      tone="accent"
      label={t('share')}
      isBusy={sharing.isPending}
      onPress={() => sharing.submit({ id })}
    />
  );
  return (
    <Card heading={t('attachedFile')}>
      <Divided>
        <Row
          leading={<FileTile fileName={attachment.fileName} />}
          title={attachment.fileName}
          trailing={share}
        />
      </Divided>
    </Card>
  );
}
