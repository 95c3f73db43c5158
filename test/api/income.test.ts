import { memberWithStatements, schedule, settle } from '../support/payments';
import { pdfText } from '../support/pdf';

const TAX_YEAR = 'from=2021-04-06&to=2022-04-05';

let member, first, failed;

beforeAll(async () => {
  const amounts = { before: 1, A: 1000, B: 234.56, C: 500, yen: [3000, 'JPY'], failed: 2, due: 3, after: 4 };
  member = await memberWithStatements(amounts, { name: 'Łucja 山田' });
  const tax = (amountCents, reason = 'Withholding tax') => ({ reason, amountCents });
  await settle(member, 'before', ['before'], { on: '2021-04-05' });
  await settle(member, 'last', ['C'], { on: '2022-04-05', adjustments: [tax(-7500, 'withholding TAX')] });
  first = await settle(member, 'first/1', ['A', 'B'], {
    on: '2021-04-06',
    dueDate: '2021-03-31',
    adjustments: [tax(-18_518), tax(250, '=Refund')],
  });
  await settle(member, 'yen', ['yen'], { on: '2021-09-01' });
  failed = await settle(member, 'failed', ['failed'], {
    on: '2021-09-01',
    ending: 'fail',
    reason: 'Account closed',
  });
  await schedule(member, 'due', ['due'], { dueDate: '2021-09-01' });
  await settle(member, 'after', ['after'], { on: '2022-04-06', dueDate: '2022-03-31' });
});

test('the summary has gross, each adjustment and net of what was paid in the tax year, in each currency', async () => {
  expect(await member.get(`/income?${TAX_YEAR}`)).toMatchObject({
    currencies: [
      {
        currency: 'EUR',
        grossCents: 173_456,
        adjustments: [
          { reason: 'Withholding tax', amountCents: -26_018 },
          { reason: '=Refund', amountCents: 250 },
        ],
        netCents: 147_688,
        payments: [
          { ref: 'first/1', netCents: 105_188 },
          { ref: 'last', netCents: 42_500 },
        ],
      },
      { currency: 'JPY', grossCents: 3000, adjustments: [], netCents: 3000 },
    ],
  });
});

test('the CSV has the same figures, and text that looks like a formula stays text', async () => {
  const { body, headers } = await member.call('GET', `/income/csv?${TAX_YEAR}`);
  expect(headers.get('content-disposition')).toContain('songtally-income_2021-04-06_2022-04-05.csv');
  expect(body.toString().split('\r\n')).toEqual([
    '\uFEFFPaid on,Payment,Item,Gross,Adjustments,Net,Currency',
    '2021-04-06,first/1,Royalties,1234.56,,1051.88,EUR',
    '2021-04-06,first/1,Withholding tax,,-185.18,,EUR',
    `2021-04-06,first/1,"'=Refund",,2.50,,EUR`,
    '2022-04-05,last,Royalties,500.00,,425.00,EUR',
    '2022-04-05,last,withholding TAX,,-75.00,,EUR',
    'Total,,Royalties,1734.56,,1476.88,EUR',
    'Total,,Withholding tax,,-260.18,,EUR',
    `Total,,"'=Refund",,2.50,,EUR`,
    '2021-09-01,yen,Royalties,3000,,3000,JPY',
    'Total,,Royalties,3000,,3000,JPY',
    '',
  ]);
});

test('the PDF has the same figures, or says that nothing was paid', async () => {
  const text = pdfText(await member.get(`/income/pdf?${TAX_YEAR}`));
  expect(text).toContain('Rights holder Łucja 山田');
  expect(text).toContain('Gross royalties €1,734.56 Withholding tax -€260.18 =Refund €2.50 Net €1,476.88');
  expect(text).toContain('Apr 6, 2021 first/1 €1,234.56 -€182.68 €1,051.88');
  expect(text).toContain('Gross royalties ¥3,000 Net ¥3,000');
  expect(pdfText(await member.get('/income/pdf?from=2019-01-01&to=2019-12-31'))).toContain(
    'No payments were made',
  );
});

test("a payment's PDF lists its statements and adjustments, and says where it was not paid", async () => {
  const { body, headers } = await member.call('GET', `/payments/${first.id}/pdf`);
  expect(headers.get('content-disposition')).toContain('songtally-payment_first-1.pdf');
  expect(pdfText(body)).toMatch(
    /Paid on April 6, 2021 .* -€185\.18 .* Net €1,051\.88 .* A .* €1,000\.00 B .* €234\.56/,
  );
  expect(pdfText(await member.get(`/payments/${failed.id}/pdf`))).toContain(
    'Failed, not paid Reason Account closed',
  );
});

test("the files are in the member's language", async () => {
  const french = await memberWithStatements({ A: 1234.56 }, { locale: 'fr' });
  const { id } = await settle(french, 'P', ['A'], { on: '2021-04-06' });
  expect(pdfText(await french.get(`/payments/${id}/pdf`))).toMatch(
    /Payé le 6 avril 2021 .* Droits bruts 1 ?234,56 €/,
  );
  expect((await french.get(`/income/csv?${TAX_YEAR}`)).toString()).toContain('Brut,Ajustements,Net,Devise');
});

test.each(['/income', '/income?from=2022-01-01&to=2021-01-01', `/income/xls?${TAX_YEAR}`])(
  '%s is refused',
  async (path) => {
    expect(await member.call('GET', path)).toMatchObject({ status: 400, body: { code: 'invalid' } });
  },
);
