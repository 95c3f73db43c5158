import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { Sheet } from '@/components/sheets/Sheet';
import { useBiometrics } from '@/hooks/useBiometrics';
import { changeSession, useSessionStore } from '@/store/sessionStore';

const handleClose = () => changeSession({ isOfferingBiometrics: false });

export const BiometricsOffer = memo(function BiometricsOffer() {
  const { t } = useTranslation();
  const isOffering = useSessionStore((session) => session.isOfferingBiometrics);
  const { turn, isTurning } = useBiometrics({ onTurnedOn: handleClose });
  return (
    <Sheet title={t('biometricsOffer')} isOpen={isOffering} onClose={handleClose}>
      <Words tone="muted">{t('biometricsHint')}</Words>
      <PillButton
        icon="finger-print"
        label={t('biometricsNextTime')}
        isBusy={isTurning}
        onPress={() => turn(true)}
      />
      <PillButton kind="quiet" label={t('biometricsNotNow')} onPress={handleClose} />
    </Sheet>
  );
});
