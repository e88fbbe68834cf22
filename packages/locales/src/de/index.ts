// Model-translated from English, and not reviewed by a native speaker.
import { account } from './account';
import { booking } from './booking';
import { cards } from './cards';
import { common } from './common';
import { driver } from './driver';
import { map } from './map';
import { pages } from './pages';
import { problems } from './problems';
import { trip } from './trip';

export default {
  account,
  booking,
  cards,
  common,
  driver,
  map,
  pages,
  problems,
  trip,
};
