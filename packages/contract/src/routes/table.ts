import { z } from 'zod';
import { accountRoutes, cityRoutes, walletRoutes } from './account-routes';
import { closureRoutes } from './closure-routes';
import { demoRoutes } from './demo-routes';
import { driverRoutes } from './driver-routes';
import { fairPlayRoutes } from './fair-play-routes';
import { operatorPlaceRoutes } from './operator-place-routes';
import { messageRoutes } from './message-routes';
import { operatorRoutes } from './operator-routes';
import { optionRoutes } from './option-routes';
import { reportRoutes } from './report-routes';
import { rideRoutes, safetyRoutes } from './ride-routes';
import { serviceRoutes } from './service-routes';
import { todayRoutes } from './today-routes';

/** Every JSON route of the API. The server, the client, the fake and the OpenAPI document all read this. */
export const routes = {
  ...cityRoutes,
  ...accountRoutes,
  ...walletRoutes,
  ...rideRoutes,
  ...messageRoutes,
  ...safetyRoutes,
  ...reportRoutes,
  ...driverRoutes,
  ...operatorRoutes,
  ...operatorPlaceRoutes,
  ...closureRoutes,
  ...fairPlayRoutes,
  ...optionRoutes,
  ...serviceRoutes,
  ...todayRoutes,
  ...demoRoutes,
};

export type RouteName = keyof typeof routes;
/** What a client passes. */
export type RouteInput<Name extends RouteName> = z.input<(typeof routes)[Name]['input']>;
/** What a handler gets: checked, cleaned and with defaults. */
export type RouteArgs<Name extends RouteName> = z.output<(typeof routes)[Name]['input']>;
export type RouteReply<Name extends RouteName> = z.output<(typeof routes)[Name]['reply']>;

const dayOrBlank = z.union([z.iso.date(), z.literal('')], 'invalid').optional();

/** The first and last day, in the city's time zone. Either may be left out or, as a form sends it, empty. */
export const ledgerDaysSchema = z
  .object({ from: dayOrBlank, to: dayOrBlank })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'invalid' });

/** The routes that carry files. */
export const fileRoutes = {
  /** One multipart field, `photo`. Replies `{ id }`. */
  uploadPhoto: { access: 'user', method: 'POST', path: '/v1/photos/:kind' },
  /** A JPEG, for its owner, for operators and, if it is a selfie, for the driver's matched rider. */
  getPhoto: { access: 'user', method: 'GET', path: '/v1/photos/:photoId' },
  getTile: { access: 'public', method: 'GET', path: '/v1/tiles/:z/:x/:y.pbf' },
  /** Its query is `ledgerDaysSchema`. */
  getLedgerCsv: { access: 'operator', method: 'GET', path: '/v1/operator/ledger.csv' },
  /** The same as a workbook, whose amounts are numbers in any locale. */
  getLedgerXlsx: { access: 'operator', method: 'GET', path: '/v1/operator/ledger.xlsx' },
} as const;
