import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { PillButton } from '@/components/controls/PillButton';
import { GrossToNet } from '@/components/money/GrossToNet';
import { PaymentNotice } from '@/components/money/PaymentNotice';
import { Column, Columns } from '@/components/page/Columns';
import { AnswerPage } from '@/components/page/ScrollPage';
import { useAnswer } from '@/hooks/useAnswer';
import { getPayment } from '@domain/calls/payments';
import { CoveredStatements } from './CoveredStatements';
import { PaymentHero } from './PaymentHero';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AnswerPage title={t('paymentTitle')} loaded={useAnswer(getPayment, { id })}>
      {(payment) => (
        <>
          <PaymentHero payment={payment} />
          <PaymentNotice
            payment={payment}
            isResolved={payment.statements.every(({ paymentId, isWithdrawn }) => paymentId ?? isWithdrawn)}
          />
          <Columns>
            <Column>
              <CoveredStatements payment={payment} />
            </Column>
            <Column>
              <Card heading={t('paymentBreakdown')}>
                <GrossToNet
                  currency={payment.currency}
                  grossCents={payment.grossCents}
                  adjustments={payment.adjustments}
                  netCents={payment.amountCents}
                />
              </Card>
              <PillButton
                icon="document-text"
                label={t('paymentAdviceOpen')}
                onPress={() => router.push(`/payment/${id}/advice`)}
              />
            </Column>
          </Columns>
        </>
      )}
    </AnswerPage>
  );
}
