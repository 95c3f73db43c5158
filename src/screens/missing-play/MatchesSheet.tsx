import { useTranslation } from 'react-i18next';
import { Divided } from '@/components/basics/Divided';
import { Words } from '@/components/basics/Words';
import { PillButton } from '@/components/controls/PillButton';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { UsageRow } from '@/components/usages/UsageRow';
import type { Usage } from '@domain/calls/usages';

interface MatchesSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  matches: Usage[];
  isSending: boolean;
  onFound: () => void;
  onSend: () => void;
}

/** Shows the reported plays that could be the missing one, before a claim is sent. */
export function MatchesSheet({ matches, isSending, onFound, onSend, ...sheet }: MatchesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('claimMatches')}>
      <Words tone="muted">{t('claimMatchesHint')}</Words>
      <Divided>
        {matches.map((usage) => (
          <UsageRow key={usage.id} isInCard usage={usage} />
        ))}
      </Divided>
      <PillButton label={t('claimFound')} disabled={isSending} onPress={onFound} />
      <PillButton kind="quiet" label={t('claimSendAnyway')} isBusy={isSending} onPress={onSend} />
    </Sheet>
  );
}
