import { router } from 'expo-router';
import type { Statement } from '@domain/calls/payments';
import type { Formats } from '@domain/formats';
import { IconTile } from '../basics/Tile';
import type { RowProps } from '../rows/Row';

export const statementPeriod = ({ periodStart, periodEnd }: Statement, formats: Formats) =>
  formats.period({ from: periodStart, to: periodEnd });

/** A statement, for a `Row` or a `RowCard`. */
export const statementRow = (statement: Statement, formats: Formats): RowProps => ({
  leading: <IconTile icon="receipt" />,
  title: statement.ref,
  subtitle: statementPeriod(statement, formats),
  figure: formats.money(statement.totalCents, statement.currency),
  onPress: () => router.push(`/statement/${statement.id}`),
});
