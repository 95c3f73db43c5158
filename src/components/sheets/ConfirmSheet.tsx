import { useTranslation } from 'react-i18next';
import { Words } from '../basics/Words';
import { PillButton } from '../controls/PillButton';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children' | 'isTall'> {
  text: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({ text, confirmLabel, isBusy, onConfirm, ...sheet }: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Words tone="muted">{text}</Words>
      <PillButton kind="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <PillButton kind="quiet" label={t('cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
