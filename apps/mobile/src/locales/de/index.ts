import { account } from './account';
import { booking } from './booking';
import { common } from './common';
import { driver } from './driver';
import { map } from './map';
import { problems } from './problems';
import { trip } from './trip';

export const de = { account, booking, common, driver, map, problems, trip };
