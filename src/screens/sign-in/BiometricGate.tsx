import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout } from '@/components/basics/Callout';
import { PillButton } from '@/components/controls/PillButton';
import { BrandPage } from '@/components/entrance/BrandPage';
import { useSubmit } from '@/hooks/useSubmit';
import { tryGate } from '@/store/gate';
import { useSessionStore } from '@/store/sessionStore';

export function BiometricGate({ onPassword }: { onPassword: () => void }) {
  const { t } = useTranslation();
  const hasFailed = useSessionStore((session) => session.failedPrompts > 0);
  const { submit, isPending } = useSubmit(tryGate, {
    isReadOnly: true,
    onDone: (outcome) => outcome === 'cancelled' && onPassword(),
  });
  const handleArrival = useEffectEvent(submit);
  useEffect(() => handleArrival(), []);

  return (
    <BrandPage subtitle={t('gateLocked')}>
      {hasFailed && (
        <View role="alert" aria-live="polite">
          <Callout icon="alert-circle" tone="loss" text={t('gateNotRecognised')} />
        </View>
      )}
      <PillButton icon="finger-print" label={t('biometricsUnlock')} isBusy={isPending} onPress={submit} />
      <PillButton kind="quiet" label={t('gateUsePassword')} onPress={onPassword} />
    </BrandPage>
  );
}
