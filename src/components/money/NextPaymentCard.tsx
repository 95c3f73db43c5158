import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '@/hooks/useFormats';
import { usePalette } from '@/hooks/usePalette';
import { localDate } from '@/utils/localDate';
import type { Payment } from '@domain/calls/payments';
import { StateBadge } from '../basics/Badge';
import { Card } from '../basics/Card';
import { Words } from '../basics/Words';
import { Tappable } from '../controls/Tappable';
import { BigFigure } from '../figures/BigFigure';
import { PAYMENT_STATE_LOOKS } from './paymentStates';

const AMOUNT_SIZE = 38;

export function NextPaymentCard({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const backgroundColor = usePalette().accent;

  const days = differenceInCalendarDays(parseISO(payment.dueDate), parseISO(localDate()));
  return (
    <Tappable onPress={() => router.push(`/payment/${payment.id}`)}>
      <Card style={{ backgroundColor }}>
        <View style={styles.line}>
          <Words variant="overline" tone="onAccent">
            {t('nextPayment')}
          </Words>
          <StateBadge {...PAYMENT_STATE_LOOKS[payment.state]} />
        </View>
        <BigFigure
          text={formats.money(payment.amountCents, payment.currency)}
          size={AMOUNT_SIZE}
          tone="onAccent"
        />
        <View style={styles.line}>
          <Words variant="strong" tone="onAccent">
            {formats.longDate(payment.dueDate)}
          </Words>
          {days >= 0 && !payment.isOverdue && (
            <Words tone="onAccent">
              {days === 0 ? t('paymentDueToday') : t('paymentDueInDays', { count: days })}
            </Words>
          )}
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
