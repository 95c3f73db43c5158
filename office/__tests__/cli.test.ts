import { runOfficeCommand } from '../../test/support/commandLine';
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

test('a slip in an option fails with JSON too', async () => {
  const { ok, stdout } = await runOfficeCommand(
    'statement',
    'publish',
    'lines.csv',
    '--period',
    '2026-03-31..2026-01-01',
    '--json',
  );
  expect([ok, JSON.parse(stdout)]).toEqual([
    false,
    { code: 'invalid', message: expect.stringContaining('two dates in order') },
  ]);
});
