import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { device } from '@/services/handedIn';
import { turnBiometricsOn } from '@/store/gate';
import { announce } from '@/store/noticeStore';
import { useSubmit } from './useSubmit';

/** The phone's biometrics, read again whenever the member comes back, as from the phone's own settings. */
export function useBiometrics({ onTurnedOn }: { onTurnedOn?: () => void } = {}) {
  const { t } = useTranslation();
  const { biometrics } = device();
  const { data, refetch } = useQuery({
    queryKey: ['biometrics'],
    queryFn: async () => ({ support: await biometrics.support(), isOn: await biometrics.isOn() }),
    networkMode: 'always',
    staleTime: 0,
  });

  async function turn(isWanted: boolean) {
    if (!isWanted) await biometrics.turnOff();
    else if (await turnBiometricsOn()) onTurnedOn?.();
    else announce({ kind: 'failed', message: t('biometricsStillOff') });
    await refetch();
  }
  const { submit, isPending } = useSubmit(turn, { isReadOnly: true });
  return { ...data, turn: submit, isTurning: isPending };
}
