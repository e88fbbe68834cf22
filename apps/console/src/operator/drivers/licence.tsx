import { daySchema, type DriverRecord, licenceState, revisionOf } from '@ride/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { formatDay, useCityDay } from '../city-formats';
import { nameOrDeleted } from '../labels';
import { DialogButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { Tag } from '../parts/tag';
import { operatorApi } from '../server-data';

export const typedExpiry = z.union([daySchema, z.literal('').transform(() => null)], 'Enter a whole date.');

export function ExpiryField(): ReactElement {
  return (
    <FormField
      name="licenceExpiresOn"
      type="date"
      max="9999-12-31"
      label="Licence valid until"
      hint="They are warned 30 days ahead, and can’t go online after it. Leave it empty only if it never expires."
    />
  );
}

export function LicenceExpiry({ on }: { on: string | null }): ReactElement {
  const state = licenceState(on, useCityDay());
  if (!on) return <span className="quiet">Not recorded</span>;
  if (state === 'valid') return <>{formatDay(on)}</>;
  return (
    <Tag alarming={state === 'expired'}>
      {state === 'expired' ? 'Expired' : 'Ends'} {formatDay(on)}
    </Tag>
  );
}

export function LicenceButton({ driver }: { driver: DriverRecord }): ReactElement {
  return (
    <DialogButton
      label="Licence expiry"
      title={`Licence of ${nameOrDeleted(driver.name)}`}
      effect="Record the date on the licence that they have shown you."
      confirm="Save expiry"
      schema={z.object({ licenceExpiresOn: typedExpiry })}
      initial={{ licenceExpiresOn: driver.licenceExpiresOn ?? '' }}
      send={(values) =>
        operatorApi.setLicenceExpiry({ userId: driver.userId, seen: revisionOf.driver(driver), ...values })
      }
    >
      <ExpiryField />
    </DialogButton>
  );
}
