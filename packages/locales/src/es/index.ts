// Model-translated from English into Latin American Spanish, and not reviewed by a native speaker.
import { account } from './account';
import { alerts } from './alerts';
import { bill } from './bill';
import { booking } from './booking';
import { cards } from './cards';
import { cash } from './cash';
import { common } from './common';
import { driver } from './driver';
import { fairPlay } from './fair-play';
import { mail } from './mail';
import { map } from './map';
import { messages } from './messages';
import { options } from './options';
import { pages } from './pages';
import { pickup } from './pickup';
import { problems } from './problems';
import { service } from './service';
import { stops } from './stops';
import { trip } from './trip';

export default {
  account,
  alerts,
  bill,
  booking,
  cards,
  cash,
  common,
  driver,
  fairPlay,
  mail,
  map,
  messages,
  options,
  pages,
  pickup,
  problems,
  service,
  stops,
  trip,
};
