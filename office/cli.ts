import { Command } from '@commander-js/extra-typings';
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

export async function runOffice(deployment: Deployment) {
  const program = new Command('office').description("Songtally's back office.");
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

  try {
    await program.parseAsync();
  } catch (error) {
    const { message } = error as Error;
    const code = error instanceof OfficeError ? error.code : 'failed';
    if (process.argv.includes('--json')) console.log(JSON.stringify({ code, message }));
    console.error(message);
    process.exitCode = 1;
  }
}
