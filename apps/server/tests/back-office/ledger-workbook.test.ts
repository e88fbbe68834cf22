import { fileRoutes } from '@ride/contract';
import excel from 'exceljs';
import { expect, test } from 'vitest';
import { cash, startMoneyScene } from '@ride/test-kit/money';

const { path } = fileRoutes.getLedgerXlsx;

test('the workbook’s amounts are numbers, its days dates, and a note that looks like a formula is text', async () => {
  const scene = await startMoneyScene();
  await scene.ride(cash);
  const settlement = { direction: 'received', amount: 155, note: '=1+1 <b>', key: 'first-key' } as const;
  await scene.operator.api.recordSettlement({ userId: scene.driver.id, ...settlement });

  const workbook = await new excel.Workbook().xlsx.load(
    await (await scene.operator.fetch(path)).arrayBuffer(),
  );
  const column = (letter: string) => workbook.worksheets[0].getColumn(letter).values.slice(1);
  expect(column('G')).toEqual(['amount', 8, 2, 10, 1.55]);
  expect(column('C')[1]).toEqual(new Date('2026-03-04'));
  expect(column('N').at(-1)).toBe('=1+1 <b>');
});

test.each([
  ['from=2026-02-01&to=2026-02-28', 'ledger-2026-02-01-to-2026-02-28'],
  ['from=2026-02-01&to=2026-02-01', 'ledger-2026-02-01'],
  ['from=2026-02-01&to=', 'ledger-2026-02-01-to-2026-03-04'],
  ['to=2026-02-28', 'ledger-until-2026-02-28'],
])('the download of %s is named %s', async (query, name) => {
  const response = await (await startMoneyScene()).operator.fetch(`${path}?${query}`);
  await response.arrayBuffer();
  expect(response.headers.get('content-disposition')).toBe(`attachment; filename="${name}.xlsx"`);
});
