import { router, useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  isChanged: boolean;
  /** Where the form leads once it is done. A member who has left it by then stays where they are. */
  exit?: Href;
}

/** Asks before a changed form is left, whether by its button, a swipe or Android's Back. */
export function LeaveGuard({ isChanged, exit }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isChanged && !exit, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (exit) router.dismissTo(exit);
  }, [exit]);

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
