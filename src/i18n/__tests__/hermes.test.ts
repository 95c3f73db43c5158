import { LOCALES } from '@domain/locales';

const FULL_INTL = Intl;

/** Hermes on iOS, which throws here where the real one would print a wrong figure. */
class LeanNumberFormat extends Intl.NumberFormat {
  formatToParts = undefined;
  formatRange = undefined;

  constructor(locale, options) {
    if (options?.notation || options?.signDisplay) throw new Error('Hermes lacks notation and signDisplay');
    super(locale, options);
  }
}

class LeanDateTimeFormat extends Intl.DateTimeFormat {
  formatRange = undefined;
}

const HERMES_INTL = {
  Collator: Intl.Collator,
  DateTimeFormat: LeanDateTimeFormat,
  NumberFormat: LeanNumberFormat,
  getCanonicalLocales: Intl.getCanonicalLocales,
};

const DAY = '2026-03-04';
const ARGUMENTS = {
  number: [1234567.5],
  percent: [-25],
  money: [123456789, 'EUR'],
  lineMoney: [3120, 'USD'],
  weekday: [0],
  period: [{ from: '2026-01-01', to: DAY }],
  country: ['ES'],
};

/** Starts the languages afresh on an engine, and prints with every formatter and every plural. */
function printedOn(intl, locale) {
  globalThis.Intl = intl;
  jest.resetModules();
  require('../setup');
  const t = require('i18next').getFixedT(locale);
  const formatters = Object.entries(require('@domain/formats').formatsFor(locale));
  const stems = Object.keys(require('../translations').TRANSLATIONS.en).flatMap(
    (key) => /^\w+(?=_other$)/.exec(key) ?? [],
  );
  return {
    formats: Object.fromEntries(
      formatters.map(([name, format]) => [name, format(...(ARGUMENTS[name] ?? [DAY]))]),
    ),
    plurals: stems.flatMap((stem) =>
      [0, 1, 2, 1_000_000].map((count) => {
        const { res, usedLng } = t(stem, { count, returnDetails: true });
        return { stem, count, text: res, usedLng };
      }),
    ),
  };
}

afterEach(() => {
  globalThis.Intl = FULL_INTL;
});

test.each(LOCALES)('%s prints the same without the Intl parts that Hermes lacks', (locale) => {
  const onHermes = printedOn({ ...HERMES_INTL }, locale);
  expect(onHermes).toEqual(printedOn(FULL_INTL, locale));
  expect(onHermes.plurals.filter(({ stem, text, usedLng }) => usedLng !== locale || text === stem)).toEqual(
    [],
  );
});

test("figures, dates and countries follow the member's language", () => {
  expect(printedOn({ ...HERMES_INTL }, 'de').formats).toMatchObject({
    money: '1.234.567,89\u00A0€',
    lineMoney: '0,00312\u00A0$',
    longDate: '4. März 2026',
    country: 'Spanien',
  });
});
