/** Well under Firestore's 10 MiB a commit, and under the emulator's 4 MiB. */
const COMMIT_BYTES = 3 * 1024 * 1024;
const COMMIT_ITEMS = 500;

/** Splits what is to be written, in order, into groups that each fit one commit. */
export function intoCommits<Item>(items: readonly Item[], bytesOf: (item: Item) => number): Item[][] {
  const commits: Item[][] = [];
  let commit: Item[] = [];
  let room = 0;
  for (const item of items) {
    const bytes = bytesOf(item);
    if (bytes >= room || commit.length === COMMIT_ITEMS) {
      commits.push((commit = []));
      room = COMMIT_BYTES;
    }
    commit.push(item);
    room -= bytes;
  }
  return commits;
}
