import { Option, type Command } from '@commander-js/extra-typings';
import { answerClaim, listSocietyClaims } from '@domain/calls/office/claims';
import { CLAIM_STATUSES, CLAIM_VERDICTS } from '@domain/claims';
import type { OfficeClient } from '../client';
import { addCommand, memberOption } from '../command';
import { printResult, tableOf } from '../output';

export function addClaimCommands(program: Command, office: OfficeClient) {
  const group = program.command('claim').description("Answer members' reports of missing plays.");

  addCommand(group, 'list', {
    summary: 'List claims, the oldest first. Without options, those that wait for an answer.',
    example: 'claim list --member writer@example.org',
  })
    .addOption(memberOption())
    .addOption(new Option('--status <status>').choices(CLAIM_STATUSES))
    .action(async ({ member, status = member ? undefined : 'open', ...options }) => {
      const claims = (await office.list(listSocietyClaims, { member, status })).reverse();
      const table = tableOf(claims, {
        Claim: (claim) => `${claim.id}\n${claim.status}, filed ${claim.createdAt.slice(0, 10)}`,
        Member: (claim) => claim.member,
        Song: (claim) => `${claim.songTitle}\n${claim.workCode}`,
        Play: (claim) => `${claim.channel} (${claim.country})\n${claim.playedAt.replace('T', ' ')}`,
      });
      printResult(options, claims, table);
    });

  addCommand(group, 'answer <id>', {
    summary: 'Accept or decline a claim, and mail the answer. An accepted play is paid by a later statement.',
    example: 'claim answer CLAIM_ID --status accepted --answer "It will be in your next statement."',
  })
    .addOption(new Option('--status <status>').choices(CLAIM_VERDICTS).makeOptionMandatory())
    .requiredOption('--answer <text>', 'what the member is told')
    .option('--replace', 'change an answer that was already given')
    .action(async (id, { status, answer, replace, ...options }) => {
      const claim = await office.send(answerClaim, { id, status, answer, replace });
      printResult(options, claim, `The claim of ${claim.member} for "${claim.songTitle}" is ${status}.`);
    });
}
