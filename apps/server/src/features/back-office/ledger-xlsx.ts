import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { decimalsOf } from '@ride/contract';
import type { Column, Worksheet } from 'exceljs';
import type { BackOfficeDeps } from './deps';
import { ledgerColumns, type LedgerDays, ledgerEntries } from './ledger-entries';

/** Spreadsheets drop what lies past row 1,048,576, so a longer ledger goes on in another sheet. */
const ENTRIES_PER_SHEET = 1_000_000;

function columnsFor(currency: string): Partial<Column>[] {
  const numberFormats: Partial<Record<string, string>> = {
    time: 'yyyy-mm-dd hh:mm:ss "UTC"',
    day: 'yyyy-mm-dd',
    amount: `#,##${(0).toFixed(decimalsOf(currency))}`,
  };
  return ledgerColumns.map((key) => ({
    key,
    header: key,
    width: ['time', 'kind', 'driverName', 'note'].includes(key) ? 24 : 13,
    style: { numFmt: numberFormats[key] },
  }));
}

async function write(ctx: BackOfficeDeps, days: LedgerDays, file: PassThrough): Promise<void> {
  const abandoned = new AbortController();
  file.once('close', () => abandoned.abort());
  // It is large, and most runs of the server never need it.
  const { default: excel } = await import('exceljs');
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: file, useStyles: true });
  const addSheet = (name: string): Worksheet => {
    const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columnsFor(ctx.city.info.currency);
    return sheet;
  };

  let sheet = addSheet('Ledger');
  let written = 0;
  for await (const entries of ledgerEntries(ctx, days)) {
    for (const { time, day, amount, ...entry } of entries) {
      if (written > 0 && written % ENTRIES_PER_SHEET === 0) {
        sheet.commit();
        sheet = addSheet(`Ledger ${written / ENTRIES_PER_SHEET + 1}`);
      }
      sheet.addRow({ ...entry, time: new Date(time), day: new Date(day), amount: Number(amount) }).commit();
      written++;
    }
    abandoned.signal.throwIfAborted();
    if (file.writableNeedDrain) await once(file, 'drain', abandoned);
  }
  await workbook.commit();
}

/** Its cells have types, so amounts are numbers whatever the reader's settings, and text is never a formula. */
export function ledgerXlsx(ctx: BackOfficeDeps, days: LedgerDays): Readable {
  const file = new PassThrough();
  write(ctx, days, file).catch((error: Error) => file.destroy(error));
  return file;
}
