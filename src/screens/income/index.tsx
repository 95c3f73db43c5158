import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '@/components/page/EmptyNotice';
import { AnswerPage } from '@/components/page/ScrollPage';
import { useAnswer } from '@/hooks/useAnswer';
import { localDate } from '@/utils/localDate';
import { yearOf, yearPeriod } from '@domain/calendar';
import { getIncome } from '@domain/calls/income';
import { IncomeExports } from './IncomeExports';
import { IncomeInCurrency } from './IncomeInCurrency';
import { TaxYearChips } from './TaxYearChips';

export function IncomeScreen() {
  const { t } = useTranslation();
  // A tax return is for the year that has ended.
  const [period, setPeriod] = useState(() => yearPeriod(yearOf(localDate()) - 1));
  const loaded = useAnswer(getIncome, period);
  return (
    <AnswerPage
      title={t('incomeSummary')}
      loaded={loaded}
      controls={<TaxYearChips period={period} onChoose={setPeriod} />}
      footer={<IncomeExports period={period} />}
    >
      {({ currencies }) =>
        currencies.length > 0 ? (
          currencies.map((income) => <IncomeInCurrency key={income.currency} income={income} />)
        ) : (
          <EmptyNotice icon="calculator" title={t('incomeNone')} text={t('incomeNoneHint')} />
        )
      }
    </AnswerPage>
  );
}
