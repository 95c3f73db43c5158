import { exportIncome, getIncome } from '@domain/calls/income';
import { listMemberPayments, movePayment, schedulePayment } from '@domain/calls/office/payments';
import {
  getPayment,
  getPaymentPdf,
  getStatement,
  listOwnStatements,
  listPayments,
} from '@domain/calls/payments';
import { remembered } from '../http/remembered';
import { route } from '../http/route';
import { paymentAdvice } from '../income/advice';
import { incomeExport } from '../income/export';
import { incomeSummary } from '../income/summary';
import { paymentDetail, paymentHistory } from './history';
import { moveOn } from './move';
import { paymentRegister } from './register';
import { schedule } from './schedule';
import { ownStatements, statementDetail } from './statements';

export const paymentRoutes = [
  remembered(route(listPayments, paymentHistory)),
  route(getPayment, paymentDetail),
  route(getPaymentPdf, paymentAdvice),
  route(listOwnStatements, ownStatements),
  remembered(route(getStatement, statementDetail)),
  route(getIncome, incomeSummary),
  route(exportIncome, incomeExport),
];

export const paymentOfficeRoutes = [
  route(schedulePayment, schedule),
  route(movePayment, moveOn),
  route(listMemberPayments, paymentRegister),
];
