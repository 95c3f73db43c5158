import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '@/components/controls/PillButton';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { hasUnsentDraft, useDraftStore } from '@/store/draftStore';
import { signOutMember } from '@/store/session';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const hasDraft = useDraftStore(hasUnsentDraft);
  return (
    <>
      <PillButton kind="danger" icon="log-out" label={t('signOut')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        title={t('signOutQuestion')}
        text={hasDraft ? t('signOutDraftHint') : t('signOutHint')}
        confirmLabel={hasDraft ? t('signOutWithDraft') : t('signOut')}
        isOpen={isAsking}
        onClose={() => setAsking(false)}
        onConfirm={() => void signOutMember()}
      />
    </>
  );
}
