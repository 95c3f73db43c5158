import { intersectionBy, isEqual, pick } from 'es-toolkit';
import pMap from 'p-map';
import type { Backend } from '../backend';
import type { Member } from '../members/member';
import { readValue, readValues } from '../storage/values';
import { settleStatement } from './content';
import { volumesHolding, type Ledger, type StatementRecord } from './ledger';
import type { Lines } from './lines';
import { planPastRollups } from './pastRollups';
import { missingReferences } from './references';
import { planRollups, spellingsIn } from './rollups';
import { mergeSummaries, type Summary } from './summary';
import { layOutVolume, readVolumes, type Volume } from './volume';

async function volumeDifferences(backend: Backend, volume: Volume, lines: Lines) {
  const { items, media } = layOutVolume(lines);
  const differences = await pMap(
    Object.entries(items),
    async ([name, expected]) =>
      isEqual(await readValue(backend, { packId: volume.packId, name }), expected) ? [] : [name],
    { concurrency: 16 },
  );
  const names = [...(isEqual(media, volume.media) ? [] : ['the directory']), ...differences.flat()];
  return names.map((name) => `${name} does not agree with the lines`);
}

async function statementDifferences(backend: Backend, member: Member, statement: StatementRecord) {
  const storedLines = await readVolumes(backend, [statement.volume]);
  const { facts, lines } = settleStatement(member.id, statement.currency, storedLines);
  const recorded = pick(statement, Object.keys(facts) as (keyof typeof facts)[]);
  const wrongFacts = Object.entries(recorded).flatMap(([name, value]) => {
    const recomputed = facts[name as keyof typeof facts];
    return value === recomputed ? [] : `${name} is ${value}, but the lines give ${recomputed}`;
  });
  return [...wrongFacts, ...(await volumeDifferences(backend, statement.volume, lines))];
}

/** Recomputes everything that a ledger derives from its statements' lines, and says what differs. */
export async function ledgerDifferences(backend: Backend, member: Member, ledger: Ledger) {
  const differences: string[] = [];
  async function check(subject: string, find: () => Promise<string[]>) {
    const found = await find().catch((error: Error) => [`cannot be read (${error.message})`]);
    differences.push(...found.map((difference) => `${subject}: ${difference}.`));
  }

  for (const statement of ledger.statements) {
    await check(`Statement ${statement.ref}`, () => statementDifferences(backend, member, statement));
  }
  for (const bundle of ledger.bundles) {
    const statements = ledger.statements.filter(({ id }) => bundle.statementIds.includes(id));
    await check(`The bundle of ${statements.map(({ ref }) => ref).join(', ')}`, async () =>
      volumeDifferences(backend, bundle, await readVolumes(backend, volumesHolding(statements, []))),
    );
  }
  const { rollups, pastRollups = [] } = ledger;
  const pastPlans = intersectionBy(planPastRollups(ledger), pastRollups, ({ madeFrom }) => madeFrom);
  for (const plan of [...planRollups(volumesHolding(ledger.statements, ledger.bundles)), ...pastPlans]) {
    await check(`The ${plan.medium} rollup of ${plan.span} in ${plan.currency}`, async () => {
      const rollup = [...rollups, ...pastRollups].find(({ madeFrom }) => madeFrom === plan.madeFrom);
      if (!rollup) return ['is missing'];
      const expected = mergeSummaries(await readValues<Summary>(backend, plan.addresses));
      const kept = mergeSummaries([await readValue<Summary>(backend, rollup)]);
      return isEqual(kept, expected) ? [] : ["does not agree with the statements' summaries"];
    });
  }
  await check('The ledger', async () => [
    ...(await missingReferences(backend, member.id, ledger)).map(
      (key) => `the index of references lacks ${key}`,
    ),
    ...(isEqual(await spellingsIn(backend, ledger.rollups), ledger.spellings)
      ? []
      : ['its spellings are wrong']),
  ]);
  return differences;
}
