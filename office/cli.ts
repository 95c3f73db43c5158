import { Command, CommanderError } from '@commander-js/extra-typings';
import { Refusal } from '@domain/refusal';
import { createOfficeClient, OfficeError, type Deployment } from './client';
import { addCatalogueCommands } from './commands/catalogue';
import { addCertificationCommands } from './commands/certification';
import { addClaimCommands } from './commands/claim';
import { addMemberCommands } from './commands/member';
import { addOperatorCommands } from './commands/operator';
import { addPaymentCommands } from './commands/payment';
import { addSongCommands } from './commands/song';
import { addStatementCommands } from './commands/statement';
import { addUpkeepCommands } from './commands/upkeep';

function failureOf(error: Error) {
  const { message } = error;
  if (error instanceof OfficeError) return { code: error.code, message, ...error.details };
  if (error instanceof Refusal) return { code: error.code, message };
  return { code: error instanceof CommanderError ? 'invalid' : 'failed', message };
}

function reportFailure(error: Error, args: string[]) {
  // Commander prints its own errors, and ends `--help` with one too.
  if (!(error instanceof CommanderError)) console.error(error.message);
  else if (error.exitCode === 0) return;
  if (args.includes('--json')) console.log(JSON.stringify(failureOf(error)));
  process.exitCode = 1;
}

export function createOfficeProgram(deployment: Deployment) {
  const program = new Command('office').description("Songtally's back office.").exitOverride();
  const office = createOfficeClient(deployment);
  addMemberCommands(program, office);
  addCatalogueCommands(program, office);
  addStatementCommands(program, office);
  addPaymentCommands(program, office);
  addSongCommands(program, office);
  addCertificationCommands(program, office);
  addClaimCommands(program, office);
  addUpkeepCommands(program, office);
  addOperatorCommands(program, deployment);
  return program;
}

export const runOffice = (deployment: Deployment, args = process.argv.slice(2)) =>
  createOfficeProgram(deployment)
    .parseAsync(args, { from: 'user' })
    .catch((error: Error) => reportFailure(error, args));
