// The ledger's answers worked out the slow, obvious way from raw lines, sharing no code with it.

const DIGITS = { EUR: 2, JPY: 0, KWD: 3 };

export const sumOf = (lines, field) => lines.reduce((sum, line) => sum + line[field], 0);

export function centsOf(lines, currency) {
  const micros = lines.reduce((sum, line) => sum + BigInt(line.micros), 0n);
  const unit = 10n ** BigInt(6 - DIGITS[currency]);
  return Number((micros + (micros < 0n ? -unit : unit) / 2n) / unit);
}

const isSame = (wanted, own) => wanted === undefined || wanted.toLowerCase() === own?.toLowerCase();

export function selectLines(lines, filter) {
  const { from = '0000', to = '9999', tag = [], medium } = filter;
  const tagsOfKind = (kind) => tag.filter((label) => label.startsWith(kind));
  return lines.filter((line) => {
    const day = `${line.playedAt}-01`.slice(0, 10);
    return (
      day >= from &&
      day <= to &&
      isSame(medium, line.dsp ? 'online' : 'broadcast') &&
      ['currency', 'songId', 'statementId', 'country', 'channelType', 'channel', 'show', 'dsp'].every(
        (field) => isSame(filter[field], line[field]),
      ) &&
      ['album', 'genre']
        .map(tagsOfKind)
        .every((any) => !any.length || any.some((one) => line.tags.includes(one)))
    );
  });
}

export function totalsOf(lines) {
  return [...new Set(lines.map((line) => line.currency))].sort().map((currency) => {
    const own = selectLines(lines, { currency });
    const countIn = (medium) => sumOf(selectLines(own, { medium }), 'count');
    const amountCents = centsOf(own, currency);
    return {
      currency,
      lines: own.length,
      plays: countIn('broadcast'),
      streams: countIn('online'),
      amountCents,
    };
  });
}

export const queryOf = (filter) =>
  new URLSearchParams(
    Object.entries(filter).flatMap(([name, values]) => [values ?? []].flat().map((value) => [name, value])),
  );
