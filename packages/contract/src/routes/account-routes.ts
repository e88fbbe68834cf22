import { z } from 'zod';
import { limits } from '../limits';
import { accountSchema, modeSchema, typedProfileSchema } from '../models/account';
import { emptySchema, idSchema, paragraphSchema, pointSchema, queryPointSchema } from '../models/basics';
import { serviceInfoSchema } from '../models/city';
import { walletSchema } from '../models/payment';
import { foundPlaceSchema, savedPlaceSchema, searchReplySchema, stopSchema } from '../models/place';
import { route } from './define';

const placeId = z.object({ placeId: idSchema });
const cardId = z.object({ cardId: idSchema });

export const cityRoutes = {
  getCity: route(
    'public',
    'GET /city',
    'The city and what the service offers there',
    emptySchema,
    serviceInfoSchema,
  ),
  searchPlaces: route(
    'user',
    'GET /city/search',
    'Find a name, address, crossing or pasted position, near a point if given',
    queryPointSchema.partial().extend({ query: paragraphSchema(limits.queryLength) }),
    searchReplySchema,
  ),
  namePoint: route(
    'user',
    'GET /city/reverse',
    'Name a point',
    queryPointSchema,
    z.object({
      place: foundPlaceSchema,
      inServiceArea: z.boolean(),
      /** Where a vehicle would stop for it; null if that is too far to walk. */
      stopPoint: pointSchema.nullable(),
    }),
  ),
};

export const accountRoutes = {
  getAccount: route('user', 'GET /me', 'The signed-in user', emptySchema, accountSchema),
  saveProfile: route(
    'user',
    'PUT /me/profile',
    'Save name, phone and emergency contact',
    typedProfileSchema,
    accountSchema,
  ),
  setMode: route(
    'user',
    'PUT /me/mode',
    'Switch between riding and driving',
    z.object({ mode: modeSchema }),
    accountSchema,
  ),
  signOut: route('user', 'POST /me/sign-out', 'End this session and its sockets', emptySchema, emptySchema),
  deleteAccount: route('user', 'DELETE /me', 'Delete the account', emptySchema, emptySchema),

  listPlaces: route(
    'user',
    'GET /me/places',
    'Saved places and recent drop-offs',
    emptySchema,
    z.object({ saved: z.array(savedPlaceSchema), recent: z.array(stopSchema) }),
  ),
  addPlace: route(
    'user',
    'POST /me/places',
    'Save a place',
    savedPlaceSchema.omit({ id: true }),
    savedPlaceSchema,
  ),
  renamePlace: route(
    'user',
    'PATCH /me/places/:placeId',
    'Rename a saved place',
    placeId.extend({ label: savedPlaceSchema.shape.label }),
    savedPlaceSchema,
  ),
  deletePlace: route('user', 'DELETE /me/places/:placeId', 'Delete a saved place', placeId, emptySchema),
  removeRecentPlace: route(
    'user',
    'POST /me/recent-places/remove',
    'Take an address off the recent drop-offs, until the next ride there',
    stopSchema.pick({ address: true }),
    emptySchema,
  ),
};

export const walletRoutes = {
  getWallet: route('user', 'GET /wallet', 'Saved cards and any balance due', emptySchema, walletSchema),
  startCardSetup: route(
    'user',
    'POST /wallet/card-setups',
    "The gateway's page for adding a card, to open in a browser",
    z.object({ returnTo: z.enum(['phone', 'web']) }),
    z.object({ setupId: idSchema, url: z.string(), returnUrl: z.string() }),
  ),
  finishCardSetup: route(
    'user',
    'POST /wallet/card-setups/:setupId/finish',
    'Save the card, if the gateway has it by now',
    z.object({ setupId: idSchema }),
    walletSchema.extend({ addedCardId: idSchema.nullable() }),
  ),
  setDefaultCard: route(
    'user',
    'POST /wallet/cards/:cardId/default',
    'Make a card the default',
    cardId,
    walletSchema,
  ),
  deleteCard: route('user', 'DELETE /wallet/cards/:cardId', 'Delete a card', cardId, walletSchema),
};
