import { spawnSync } from 'node:child_process';
import { createOfficeProgram } from '../cli';

const leavesOf = (command, name) =>
  command.commands.length === 0
    ? [[name.trim(), command]]
    : command.commands.flatMap((inner) => leavesOf(inner, `${name} ${inner.name()}`));

test.each(leavesOf(createOfficeProgram({ signIn() {} }), ''))(
  '%s has --json, and an example with its own options',
  (name, command) => {
    let help = '';
    command.configureOutput({ writeOut: (text) => (help += text) }).outputHelp();
    const [, example] = help.split('Example:');
    const flags = command.options.map(({ long }) => long);
    const needed = command.options.filter(({ mandatory }) => mandatory).map(({ long }) => long);
    const shown = example.match(/--[a-z-]+/g) ?? [];

    expect(example).toContain(`npm run office -- ${name}`);
    expect(flags).toEqual(expect.arrayContaining(['--json', ...shown]));
    expect(shown).toEqual(expect.arrayContaining(needed));
  },
);

test('a slip in an option ends the process with a failure, and with JSON too', () => {
  const command = 'statement publish lines.csv --period 2026-03-31..2026-01-01 --json';
  const { status, stdout } = spawnSync('node', ['office/start.js', 'office/main.ts', ...command.split(' ')]);
  expect([status, JSON.parse(stdout)]).toEqual([
    1,
    { code: 'invalid', message: expect.stringContaining('two dates in order') },
  ]);
});
