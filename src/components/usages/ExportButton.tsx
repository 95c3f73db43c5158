import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '@/hooks/useFile';
import { scopeFilter, type UsageScope } from '@/utils/usageScope';
import { exportUsages } from '@domain/calls/usages';
import { LIMITS } from '@domain/limits';
import { Words } from '../basics/Words';
import { IconButton } from '../controls/IconButton';
import { PillButton } from '../controls/PillButton';
import { Sheet } from '../sheets/Sheet';

/** A header action that shares a scope's lines as CSV. A file holds one currency, so it may ask which. */
export function ExportButton({ scope, currencies }: { scope: UsageScope; currencies: string[] }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const sharing = useShareFile(exportUsages, {
    too_large: t('exportTooLarge', { limit: LIMITS.linesPerExport }),
  });

  function handleExport(currency?: string) {
    setAsking(false);
    sharing.submit(scopeFilter({ ...scope, currency }));
  }
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('exportUsages')}
        isBusy={sharing.isPending}
        onPress={() => (currencies.length > 1 ? setAsking(true) : handleExport(currencies[0]))}
      />
      <Sheet title={t('exportUsages')} isOpen={isAsking} onClose={() => setAsking(false)}>
        <Words tone="muted">{t('exportWhichCurrency')}</Words>
        {currencies.map((currency) => (
          <PillButton
            key={currency}
            kind="quiet"
            label={t('earnedIn', { currency })}
            onPress={() => handleExport(currency)}
          />
        ))}
      </Sheet>
    </>
  );
}
