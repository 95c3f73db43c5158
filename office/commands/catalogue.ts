import type { Command } from '@commander-js/extra-typings';
import type { OfficeClient } from '../client';
import { addCommand, memberOption } from '../command';
import { counted, printResult } from '../output';
import { withReadingOptions } from '../reading/options';

export function addCatalogueCommands(program: Command, office: OfficeClient) {
  const group = program.command('catalogue').description('Load works that are already registered.');

  const load = addCommand(group, 'import <file>', {
    summary: "Add or update a member's works from a CSV, TSV or XLSX file with a row for each share.",
    example: 'catalogue import works.xlsx --member writer@example.org --map "share=Share %"',
  }).addOption(memberOption().makeOptionMandatory());
  withReadingOptions(load).action(async (file, options) => {
    const { importCatalogueFile } = await import('../catalogues/importing');
    const outcome = await importCatalogueFile(office, file, options);
    const { works, ...fates } = outcome;
    const parts = Object.entries(fates).map(([fate, count]) => `${count.toLocaleString('en')} ${fate}`);
    const counts = `${counted(works, 'work')}: ${parts.join(', ')}.`;
    printResult(
      options,
      outcome,
      options.dryRun ? `Checked ${counts} Nothing was written.` : `Imported ${counts}`,
    );
  });
}
