import { sumBy } from 'es-toolkit';
import { tidyText } from '@domain/text';
import { OfficeError } from '../client';
import { counted } from '../output';
import type { Cell } from './field';

const VALUES_SHOWN = 10;
const LINES_SHOWN = 3;
const VALUE_LENGTH = 120;

interface Fault {
  cause: string;
  column?: string;
  line: number;
  value: Cell;
}

interface FaultGroup extends Pick<Fault, 'cause' | 'column'> {
  count: number;
  examples: { value: Cell; count: number; lines: number[] }[];
}

/** A file's text as it is safe to print in a terminal. */
export function quoted(value: Cell) {
  const text = tidyText(String(value));
  return `"${text.length > VALUE_LENGTH ? `${text.slice(0, VALUE_LENGTH)}…` : text}"`;
}

function describeGroup({ cause, column, count, examples }: FaultGroup) {
  const unshown = count - sumBy(examples, (example) => example.count);
  return [
    `${column ? `Column ${quoted(column)}: ` : ''}${cause} (${counted(count, 'line')})`,
    ...examples.map(({ value, count, lines }) => {
      const more = count > lines.length ? ` and ${count - lines.length} more` : '';
      return `  ${count > 1 ? 'lines' : 'line'} ${lines.join(', ')}${more}${value === '' ? '' : `: ${quoted(value)}`}`;
    }),
    ...(unshown > 0 ? [`  and ${counted(unshown, 'other line')}`] : []),
  ].join('\n');
}

/** Gathers a file's faults by cause, so that one run can report them all. */
export function createFaultList(path: string) {
  const groups = new Map<string, FaultGroup>();
  return {
    add({ cause, column, line, value }: Fault) {
      const key = `${column}\n${cause}`;
      const group = groups.get(key) ?? { cause, column, count: 0, examples: [] };
      groups.set(key, group);
      group.count++;
      const example = group.examples.find((shown) => shown.value === value);
      if (!example && group.examples.length < VALUES_SHOWN)
        group.examples.push({ value, count: 1, lines: [line] });
      if (example && example.count++ < LINES_SHOWN) example.lines.push(line);
    },
    refuseIfAny() {
      if (groups.size === 0) return;
      const faults = [...groups.values()];
      const found = counted(
        sumBy(faults, ({ count }) => count),
        'fault',
      );
      const report = [`${path} has ${found}. Nothing was written.`, ...faults.map(describeGroup)];
      throw new OfficeError('invalid', report.join('\n\n'), { faults });
    },
  };
}

export type FaultList = ReturnType<typeof createFaultList>;
