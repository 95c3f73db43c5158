import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/basics/Badge';
import { Card } from '@/components/basics/Card';
import { Divided } from '@/components/basics/Divided';
import { statementRow } from '@/components/money/statementRow';
import { Row } from '@/components/rows/Row';
import { useFormats } from '@/hooks/useFormats';
import type { PaymentDetail } from '@domain/calls/payments';

/** What has become of a failed payment's statement. */
function Whereabouts({ statement }: { statement: PaymentDetail['statements'][number] }) {
  const { t } = useTranslation();
  if (statement.isWithdrawn)
    return <Badge icon="remove-circle" tone="muted" label={t('statementWithdrawn')} />;
  if (statement.paymentId)
    return <Badge icon="arrow-redo" tone="gain" label={t('statementInLaterPayment')} />;
  return <Badge icon="time" tone="waiting" label={t('notYetScheduled')} />;
}

export function CoveredStatements({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Card heading={t('statementsTitle')}>
      <Divided>
        {payment.statements.map((statement) => (
          <Row
            key={statement.id}
            {...statementRow(statement, formats)}
            {...(statement.isWithdrawn && { onPress: undefined })}
          >
            {payment.state === 'failed' && <Whereabouts statement={statement} />}
          </Row>
        ))}
      </Divided>
    </Card>
  );
}
