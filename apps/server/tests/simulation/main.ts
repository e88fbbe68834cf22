import { Command, InvalidArgumentError } from 'commander';
import { simulate } from './simulate';

function wholeNumber(text) {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

const options = new Command('simulate')
  .option('--seed <n>', 'the same seed replays the same run', wholeNumber, 1)
  .option('--rides <n>', 'how many rides to book', wholeNumber, 500)
  .parse()
  .opts();

const { seed, rides, completed, restarts, crashes, broken, ofCheats, honest, honestFlagged } =
  await simulate(options);
console.log(
  `Seed ${seed}: ${rides} rides, ${completed} completed, ${restarts} restarts, ${crashes} crashes, ${broken.length} rules broken`,
);
if (honest)
  console.log(
    `Cheats had a part in ${ofCheats}. Of the other completed rides, ${honestFlagged} were flagged and ${honest} were not.`,
  );
for (const rule of broken.slice(0, 20)) console.error(rule);
process.exitCode = broken.length > 0 ? 1 : 0;
