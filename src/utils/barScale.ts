/** Any value but zero shows, however large its neighbours are. */
const LEAST_HEIGHT = 2;

/** Places bars between two heights, around a baseline that leaves room for negative ones. */
export function barScale(values: readonly number[], top: number, bottom: number) {
  const highest = Math.max(0, ...values);
  const spread = highest - Math.min(0, ...values);
  const perUnit = spread === 0 ? 0 : (bottom - top) / spread;
  const baseline = spread === 0 ? bottom : top + highest * perUnit;

  const extentOf = (value: number) => {
    const height = value === 0 ? 0 : Math.max(LEAST_HEIGHT, Math.abs(value) * perUnit);
    return { y: value > 0 ? baseline - height : baseline, height };
  };
  return { baseline, extentOf };
}
