// Model-translated from English, and not reviewed by a native speaker.
import { account } from './account';
import { alerts } from './alerts';
import { booking } from './booking';
import { cards } from './cards';
import { common } from './common';
import { driver } from './driver';
import { map } from './map';
import { messages } from './messages';
import { pages } from './pages';
import { pickup } from './pickup';
import { problems } from './problems';
import { trip } from './trip';

export default {
  account,
  alerts,
  booking,
  cards,
  common,
  driver,
  map,
  messages,
  pages,
  pickup,
  problems,
  trip,
};
