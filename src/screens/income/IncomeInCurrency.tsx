import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { Words } from '@/components/basics/Words';
import { BigFigure } from '@/components/figures/BigFigure';
import { GrossToNet } from '@/components/money/GrossToNet';
import { Column, Columns } from '@/components/page/Columns';
import { Row } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import type { CurrencyIncome } from '@domain/calls/income';

export function IncomeInCurrency({ income }: { income: CurrencyIncome }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency, payments } = income;
  return (
    <Columns>
      <Column>
        <Card heading={t('incomeIn', { currency })}>
          <BigFigure text={formats.money(income.netCents, currency)} size={34} />
          <GrossToNet {...income} />
          <Words variant="caption" tone="muted">
            {t('incomeBasis')}
          </Words>
        </Card>
      </Column>
      <Column>
        <Card heading={t('incomePayments', { count: payments.length, currency })}>
          <Divided>
            {payments.map((payment) => (
              <Row
                key={payment.id}
                title={formats.date(payment.paidAt)}
                subtitle={payment.ref}
                figure={formats.money(payment.netCents, currency)}
                note={t('incomeGross', { amount: formats.money(payment.grossCents, currency) })}
                onPress={() => router.push(`/payment/${payment.id}`)}
              />
            ))}
          </Divided>
        </Card>
      </Column>
    </Columns>
  );
}
