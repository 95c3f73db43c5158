import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/basics/Badge';
import { IconButton } from '@/components/controls/IconButton';
import { AmountHero } from '@/components/money/AmountHero';
import { PaymentRow } from '@/components/money/PaymentRow';
import { statementPeriod } from '@/components/money/statementRow';
import { Column, Columns } from '@/components/page/Columns';
import { AnswerPage } from '@/components/page/ScrollPage';
import { useAnswer } from '@/hooks/useAnswer';
import { useShareFile } from '@/hooks/useFile';
import { useFormats } from '@/hooks/useFormats';
import { getStatement } from '@domain/calls/payments';
import { exportUsages } from '@domain/calls/usages';
import { LIMITS } from '@domain/limits';
import { StatementFigures } from './StatementFigures';
import { StatementRanking } from './StatementRanking';

export function StatementScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useAnswer(getStatement, { id });
  const tooLarge = t('statementTooLarge', { limit: formats.number(LIMITS.linesPerExport) });
  const exporting = useShareFile(exportUsages, { too_large: tooLarge });
  const exportButton = loaded.data && (
    <IconButton
      icon="share-outline"
      label={t('statementExport')}
      isBusy={exporting.isPending}
      onPress={() => exporting.submit({ statementId: id })}
    />
  );

  return (
    <AnswerPage title={t('statementTitle')} loaded={loaded} actions={exportButton}>
      {(statement) => {
        const { currency, payment } = statement;
        const scope = { statementId: id, statementRef: statement.ref };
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
                <StatementRanking by="song" rows={statement.songs} currency={currency} scope={scope} />
              </Column>
              <Column>
                <StatementRanking by="channel" rows={statement.sources} currency={currency} scope={scope} />
              </Column>
            </Columns>
          </>
        );
      }}
    </AnswerPage>
  );
}
