import type { ClosedTrade } from '@phasecrest/domain';
import { parse } from 'papaparse';

import { formatTradesCsv } from './tradesCsv';
import { createOpenTrade } from '../../components/account/testing/accountFixtures';
import { i18n } from '../../i18n/i18n';

function exportTrade(overrides: Partial<ClosedTrade>) {
  const trade = {
    ...createOpenTrade(),
    closeTime: Date.parse('2027-01-08T22:30:00Z'),
    closeDay: '2027-01-09',
    closePrice: 2680.5,
    ...overrides,
  };
  const csv = formatTradesCsv([trade], i18n.getFixedT(null, ['analysis', 'account']));
  return parse<Record<string, string>>(csv, { header: true }).data[0];
}

test('writes a loss as a number that includes commission and swap', () => {
  const row = exportTrade({ profitCents: -14_400, commissionCents: -280, swapCents: -35 });

  expect(row).toMatchObject({
    Profit: '-144',
    Commission: '-2.8',
    Swap: '-0.35',
    'Net profit': '-147.15',
  });
});

test('writes the close time in UTC, beside its server day', () => {
  expect(exportTrade({})).toMatchObject({
    'Closed (UTC)': '2027-01-08 22:30:00',
    'Server day': '2027-01-09',
  });
});

test('keeps a symbol with a comma and a quote in one cell', () => {
  expect(exportTrade({ symbol: 'US 30, "cash"' }).Symbol).toBe('US 30, "cash"');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nEURUSD'])(
  'escapes the formula %j',
  (text) => {
    expect(exportTrade({ symbol: text, ticket: text })).toMatchObject({
      Symbol: `'${text}`,
      Ticket: `'${text}`,
    });
  },
);
