import type { Context } from '../context';
import { Access } from '../sign-in/access';

/** The features' long-lived parts, reached as `ctx.<name>`. Tests and the demo may replace any. */
export interface Services {
  access: Access;
}

/** Made in this order, so a constructor may keep `ctx` but use only the services above its own. */
export const serviceMakers: { [Name in keyof Services]: (ctx: Context) => Services[Name] } = {
  access: (ctx) => new Access(ctx),
};
