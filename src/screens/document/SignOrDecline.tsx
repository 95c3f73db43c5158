import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '@/components/controls/ButtonPair';
import { PillButton } from '@/components/controls/PillButton';
import { useIsOnline } from '@/hooks/useLoaded';
import { send } from '@/services/server';
import { announce } from '@/store/noticeStore';
import { declineDocument, signDocument, type SongDocument } from '@domain/calls/documents';
import { nameSchema, reasonSchema } from '@domain/calls/fields';
import { LIMITS } from '@domain/limits';
import { AnswerSheet } from './AnswerSheet';

interface SignOrDeclineProps {
  document: SongDocument;
  /** A signature is of the PDF that was shown, so there is none without it. */
  isShown: boolean;
}

export function SignOrDecline({ document: { id, consent }, isShown }: SignOrDeclineProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [answer, setAnswer] = useState<'sign' | 'decline' | null>(null);
  const handleClose = () => setAnswer(null);

  function handleOpen(chosen: typeof answer) {
    if (isOnline) setAnswer(chosen);
    else announce({ kind: 'failed', message: t('connectToSubmit') });
  }
  return (
    <>
      <ButtonPair>
        <PillButton kind="danger" label={t('declineDocument')} onPress={() => handleOpen('decline')} />
        <PillButton
          label={t('signDocument')}
          disabled={isOnline && !isShown}
          onPress={() => handleOpen('sign')}
        />
      </ButtonPair>
      <AnswerSheet
        title={t('signDocumentTitle')}
        text={consent}
        field={{ label: t('typedName'), autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false }}
        rule={{ schema: nameSchema, message: t('typedNameRule') }}
        action={{ label: t('signDocument'), kind: 'main', done: t('signDocumentDone') }}
        onAnswer={(typedName) => send(signDocument, { id, typedName })}
        isOpen={answer === 'sign'}
        onClose={handleClose}
      />
      <AnswerSheet
        title={t('declineDocumentTitle')}
        text={t('declineDocumentHint')}
        field={{ label: t('declineReason'), multiline: true }}
        rule={{ schema: reasonSchema, message: t('declineReasonRule', { most: LIMITS.reasonLength }) }}
        action={{ label: t('declineDocument'), kind: 'danger', done: t('declineDocumentDone') }}
        onAnswer={(reason) => send(declineDocument, { id, reason })}
        isOpen={answer === 'decline'}
        onClose={handleClose}
      />
    </>
  );
}
