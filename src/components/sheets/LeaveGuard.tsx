import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While `isActive`, asks before the screen is left, whether by its button, a swipe or Android's Back. */
export function LeaveGuard({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));

  function handleConfirm() {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  }
  return (
    <ConfirmSheet
      title={t('discardQuestion')}
      text={t('discardHint')}
      confirmLabel={t('discard')}
      isOpen={leaving !== undefined}
      onConfirm={handleConfirm}
      onClose={() => setLeaving(undefined)}
    />
  );
}
