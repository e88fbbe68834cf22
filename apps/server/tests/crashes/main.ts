import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runKills, WRITE_KINDS } from './kill-run';
import { lastingWrites } from './lost-writes';

const { values } = parseArgs({ options: { kills: { type: 'string', default: '50' } } });
const kills = Number(values.kills);
if (!Number.isInteger(kills) || kills < 1) {
  console.error('error: --kills must be a whole number, 1 or more');
  process.exit(1);
}

const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-kills-'));
const { crowd, faults } = await runKills(dataDir, kills, (done) => console.log(`Kill ${done} of ${kills}`));
const writes = lastingWrites(crowd.acknowledged);
console.table(
  Object.fromEntries(WRITE_KINDS.map((kind) => [kind, writes.filter(({ name }) => name === kind).length])),
);
console.log(
  `${kills} kills, ${crowd.completedRides} completed rides, ${writes.length} acknowledged writes looked for, ${faults.length} faults`,
);
if (faults.length === 0) await rm(dataDir, { recursive: true });
else {
  console.error([...faults.slice(0, 30), `The data is kept in ${dataDir}.`].join('\n'));
  process.exitCode = 1;
}
