import path from 'node:path';
import { Linter } from 'eslint';
import { parser } from 'typescript-eslint';
import { expect, test } from 'vitest';
import serverModules from '../lint-modules.mjs';

const root = path.join(import.meta.dirname, '../../..');
const rulesBrokenBy = (file: string, code: string) =>
  new Linter({ cwd: root })
    .verify(
      code,
      [{ ...serverModules, languageOptions: { parser } }],
      path.join(root, 'apps/server/src', file),
    )
    .map(({ ruleId }) => ruleId);

test.each([
  ['features/accounts/a.ts', "import type { RidesDeps } from '../rides/deps';", 'import-order'],
  ['features/rides/a.ts', "import type { Context } from '../../context';", 'import-order'],
  ['features/unlisted/a.ts', "import { transact } from '../../database/transact';", 'import-order'],
  ['shared/a.ts', "await import('../features/city');", 'import-order'],
  ['database/migrations/999-a.ts', "import { inBatches } from '../batches';", 'import-order'],
  ['features/safety/a.ts', "db.updateTable('rides');", 'own-tables'],
  ['features/rides/a.ts', 'sql`delete from ledger`;', 'own-tables'],
])('in %s, %s is refused', (file, code, rule) => {
  expect(rulesBrokenBy(file, code)).toEqual([`server/${rule}`]);
});

test('a feature may import an earlier one, read any table and write its own', () => {
  const code =
    "import { lockUser } from '../../accounts/users'; db.selectFrom('users'); db.insertInto('ride_offers');";
  expect(rulesBrokenBy('features/rides/dispatch/a.ts', code)).toEqual([]);
});
