const CALLS_AT_ONCE = 8;

/** Shows a bar while `work` runs, where a person is watching. Standard output stays free for the result. */
export async function withProgress<Result>(
  label: string,
  total: number,
  work: (advance: (steps?: number) => void) => Promise<Result>,
): Promise<Result> {
  if (!process.stderr.isTTY || total <= 1) return work(() => {});
  const { default: bars } = await import('cli-progress');
  const format = `${label} {bar} {percentage}%`;
  const bar = new bars.SingleBar(
    { format, clearOnComplete: true, linewrap: true },
    bars.Presets.shades_classic,
  );
  bar.start(total, 0);
  try {
    return await work((steps = 1) => bar.increment(steps));
  } finally {
    bar.stop();
  }
}

/** Works through a list a few items at a time, under a bar. The first failure ends it. */
export async function workThrough<Item, Result>(
  label: string,
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
  concurrency = CALLS_AT_ONCE,
) {
  const { default: mapAtOnce } = await import('p-map');
  return withProgress(label, items.length, (advance) =>
    mapAtOnce(items, (item) => work(item).finally(advance), { concurrency }),
  );
}
