import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { Words } from '@/components/basics/Words';
import { FieldError } from '@/components/controls/Field';
import { IconButton } from '@/components/controls/IconButton';
import { PillButton } from '@/components/controls/PillButton';
import { useSubmit } from '@/hooks/useSubmit';
import { failureCodeOf } from '@/services/failure';
import { device } from '@/services/handedIn';
import { finishUpload, uploadProgress } from '@/store/draftUpload';
import {
  ATTACHMENT_FORMATS,
  ATTACHMENT_MEGABYTES,
  attachmentProblem,
  extensionOf,
} from '@domain/attachments';
import { LIMITS } from '@domain/limits';
import { AttachmentRow } from './AttachmentRow';
import type { DraftForm } from './form';

const PROBLEM_KEYS = {
  unsupported: 'fileUnsupported',
  tooLarge: 'fileTooLarge',
  empty: 'fileEmpty',
  unreadable: 'fileUnreadable',
} as const;

export function AttachmentCard({ form: { slot, draft, change } }: { form: DraftForm }) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<keyof typeof PROBLEM_KEYS | null>(null);
  const { attachment } = draft;
  const limits = { formats: ATTACHMENT_FORMATS, megabytes: ATTACHMENT_MEGABYTES };

  function dropIfRefused(error: unknown) {
    if (failureCodeOf(error) !== 'unsupported_file') throw error;
    change({ attachment: null });
    setProblem('unreadable');
  }
  const upload = useSubmit(() => finishUpload(slot).catch(dropIfRefused), {
    isReadOnly: true,
    messages: { offline: t('uploadWaits') },
  });

  async function pickFile() {
    const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!picked) return;
    const { uri, name, size = (await device().files.read(uri)).length } = picked;
    const refusal = attachmentProblem(extensionOf(name), size);
    setProblem(refusal);
    if (refusal) return;
    change({ attachment: { fileName: name.slice(-LIMITS.nameLength), size, uri, partIds: [] } });
    upload.submit();
  }
  const picking = useSubmit(pickFile, { isReadOnly: true });

  return (
    <Card heading={t('draftFile')}>
      {attachment ? (
        <Divided>
          <AttachmentRow
            attachment={attachment}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                label={t('removeFile')}
                onPress={() => change({ attachment: null })}
              />
            }
          />
        </Divided>
      ) : (
        <>
          <Words variant="small" tone="muted">
            {t('draftFileHint', limits)}
          </Words>
          <PillButton kind="quiet" icon="attach" label={t('chooseFile')} onPress={picking.submit} />
        </>
      )}
      {attachment && uploadProgress(attachment) < 1 && !upload.isPending && (
        <PillButton kind="quiet" icon="cloud-upload" label={t('resumeUpload')} onPress={upload.submit} />
      )}
      {problem && <FieldError message={t(PROBLEM_KEYS[problem], limits)} />}
    </Card>
  );
}
