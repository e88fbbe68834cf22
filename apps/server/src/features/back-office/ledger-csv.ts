import { Readable } from 'node:stream';
import { type Options, stringify } from 'csv-stringify/sync';
import type { BackOfficeDeps } from './deps';
import { ledgerColumns, type LedgerDays, ledgerEntries } from './ledger-entries';

const format: Options = {
  columns: ledgerColumns,
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
};

/** A spreadsheet that is set to split at semicolons or tabs starts a cell in the middle of our text. */
function escapeFormulas(text: string | null): string | undefined {
  return text?.replace(/[;\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g, "$&'");
}

async function* lines(ctx: BackOfficeDeps, days: LedgerDays): AsyncGenerator<string> {
  yield stringify([], { ...format, header: true, bom: true });
  for await (const entries of ledgerEntries(ctx, days)) {
    const records = entries.map((entry) => ({
      ...entry,
      driverName: escapeFormulas(entry.driverName),
      option: escapeFormulas(entry.option),
      note: escapeFormulas(entry.note),
    }));
    yield stringify(records, format);
  }
}

export function ledgerCsv(ctx: BackOfficeDeps, days: LedgerDays): Readable {
  return Readable.from(lines(ctx, days), { objectMode: false });
}
