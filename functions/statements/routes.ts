import {
  exportStatement,
  listStatements,
  publishStatement,
  screenStatement,
  uploadStatementPart,
  withdrawStatement,
} from '@domain/calls/office/statements';
import { route } from '../http/route';
import { screen } from './conflicts';
import { statementCsvPiece } from './export';
import { storePart } from './parts';
import { publish, withdraw } from './publish';
import { publishedStatements } from './published';

export const statementOfficeRoutes = [
  route(uploadStatementPart, storePart),
  route(screenStatement, screen),
  route(publishStatement, publish),
  route(withdrawStatement, withdraw),
  route(listStatements, publishedStatements),
  route(exportStatement, statementCsvPiece),
];
