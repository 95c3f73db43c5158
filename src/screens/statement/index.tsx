import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/basics/Badge';
import { AmountHero } from '@/components/money/AmountHero';
import { PaymentRow } from '@/components/money/PaymentRow';
import { statementPeriod } from '@/components/money/statementRow';
import { Column, Columns } from '@/components/page/Columns';
import { AnswerPage } from '@/components/page/ScrollPage';
import { ExportButton } from '@/components/usages/ExportButton';
import { RankingCard } from '@/components/usages/RankingCard';
import { useAnswer } from '@/hooks/useAnswer';
import { useFormats } from '@/hooks/useFormats';
import { getStatement } from '@domain/calls/payments';
import { StatementFigures } from './StatementFigures';

export function StatementScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useAnswer(getStatement, { id });
  const exportButton = loaded.data && (
    <ExportButton scope={{ statementId: id }} currencies={[loaded.data.currency]} />
  );

  return (
    <AnswerPage title={t('statementTitle')} loaded={loaded} actions={exportButton}>
      {(statement) => {
        const { currency, payment } = statement;
        const scope = { statementId: id, statementRef: statement.ref, currency };
        return (
          <>
            <AmountHero
              reference={statement.ref}
              amount={formats.money(statement.totalCents, currency)}
              caption={statementPeriod(statement, formats)}
              badge={!payment && <Badge icon="time" tone="waiting" label={t('notYetScheduled')} />}
            />
            <StatementFigures statement={statement} scope={scope} />
            {payment && <PaymentRow payment={payment} title={t('paymentTitle')} />}
            <Columns>
              <Column>
                <RankingCard heading={t('statementBySong')} by="song" rows={statement.songs} scope={scope} />
              </Column>
              <Column>
                <RankingCard
                  heading={t('statementBySource')}
                  by="channel"
                  rows={statement.sources}
                  scope={scope}
                />
              </Column>
            </Columns>
          </>
        );
      }}
    </AnswerPage>
  );
}
