import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/basics/Callout';
import { ButtonPair } from '@/components/controls/ButtonPair';
import { IconButton } from '@/components/controls/IconButton';
import { PillButton } from '@/components/controls/PillButton';
import { leaveScreen } from '@/components/page/PageHeader';
import { ScrollPage } from '@/components/page/ScrollPage';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useScreenBack } from '@/hooks/useAndroidBack';
import { discardDraft, savedDraft, saveDraft, useDraftStore } from '@/store/draftStore';
import { isStepDone } from '@/utils/draftEntry';
import { WIZARD_STEPS } from '@/utils/songDraft';
import type { SongEvent } from '@domain/calls/songs';
import type { DraftForm } from './form';
import { PartiesStep } from './PartiesStep';
import { ReleaseStep } from './ReleaseStep';
import { SignStep } from './SignStep';
import { SongStep } from './SongStep';
import { StepProgress } from './StepProgress';
import { useSubmitDraft } from './useSubmitDraft';

interface WizardProps extends Pick<DraftForm, 'slot' | 'draft'> {
  title: string;
  /** Why the song came back, where it did. */
  setback?: SongEvent | null;
}

export function Wizard({ title, slot, draft, setback }: WizardProps) {
  const { t } = useTranslation();
  const isSaved = useDraftStore(({ drafts }) => slot in drafts);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const sending = useSubmitDraft(slot);
  const step = WIZARD_STEPS[draft.step];
  const isDone = isStepDone(draft);

  const change: DraftForm['change'] = (fields) =>
    saveDraft(slot, { ...(savedDraft(slot) ?? draft), ...fields });
  const form = { slot, draft, change, showsErrors };

  function turn(by: number) {
    setShowsErrors(false);
    change({ step: draft.step + by });
  }
  function handleNext() {
    if (!isDone) setShowsErrors(true);
    else if (step === 'stepSign') sending.submit();
    else turn(1);
  }
  function handleDiscard() {
    setDiscarding(false);
    discardDraft(slot);
    leaveScreen();
  }
  useScreenBack(draft.step > 0, () => turn(-1));

  const footer = (
    <ButtonPair>
      {draft.step > 0 && (
        <PillButton
          kind="quiet"
          label={t('previousStep')}
          disabled={sending.isPending}
          onPress={() => turn(-1)}
        />
      )}
      <PillButton
        label={t(step === 'stepSign' ? 'submitSong' : 'nextStep')}
        disabled={step === 'stepParties' && !isDone}
        isBusy={sending.isPending}
        onPress={handleNext}
      />
    </ButtonPair>
  );
  return (
    <ScrollPage
      // Each step starts at its top.
      key={step}
      title={title}
      isSingleColumn
      actions={
        isSaved && (
          <IconButton icon="trash-outline" label={t('discardDraft')} onPress={() => setDiscarding(true)} />
        )
      }
      controls={<StepProgress step={draft.step} />}
      footer={footer}
    >
      {setback?.reason && (
        <Callout
          icon="chatbox-ellipses"
          tone="waiting"
          title={setback.name ?? t('eventRejected')}
          text={setback.reason}
        />
      )}
      {step === 'stepSong' && <SongStep form={form} />}
      {step === 'stepParties' && <PartiesStep form={form} />}
      {step === 'stepRelease' && <ReleaseStep form={form} />}
      {step === 'stepSign' && <SignStep form={form} />}
      <ConfirmSheet
        title={t('discardDraftQuestion')}
        text={t('discardDraftHint')}
        confirmLabel={t('discardDraft')}
        isOpen={isDiscarding}
        onClose={() => setDiscarding(false)}
        onConfirm={handleDiscard}
      />
    </ScrollPage>
  );
}
