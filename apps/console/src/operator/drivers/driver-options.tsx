import type { DriverRecord, RideOptionRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { optionName, seatsLabel, useOptionRecords } from '../fares/ride-options';
import { CheckboxesField } from '../parts/choice-fields';
import type { Question } from '../parts/change-dialog';
import { DialogButton } from '../parts/dialog-button';
import { ExpiryField, typedExpiry } from './licence';

const schema = z.object({
  optionIds: z.array(z.string()).min(1, 'Tick at least one.'),
  licenceExpiresOn: typedExpiry,
});

export function useOptionsFor({ vehicleType }: DriverRecord): RideOptionRecord[] {
  return useOptionRecords().filter((option) => option.vehicleType === vehicleType);
}

/** Such as "Car, XL (not taking)". */
export function describeOptions(driver: DriverRecord, options: RideOptionRecord[]): string {
  return options
    .filter(({ optionId }) => driver.allowedOptionIds.includes(optionId))
    .map(
      (option) =>
        optionName(option) + (driver.takenOptionIds.includes(option.optionId) ? '' : ' (not taking)'),
    )
    .join(', ');
}

interface Props extends Question {
  label: string;
  primary?: boolean;
  driver: DriverRecord;
  send(optionIds: string[], licenceExpiresOn: string | null): Promise<unknown>;
}

/** Asks which ride options a driver's vehicle may serve and, of an applicant, when their licence expires. */
export function DriverOptionsButton({ driver, send, ...question }: Props): ReactElement {
  const choices = useOptionsFor(driver).map((option) => [
    option.optionId,
    `${optionName(option)} (${seatsLabel(option.seats)})`,
  ]);
  return (
    <DialogButton
      {...question}
      schema={schema}
      initial={{ optionIds: driver.allowedOptionIds, licenceExpiresOn: driver.licenceExpiresOn ?? '' }}
      send={({ optionIds, licenceExpiresOn }) => send(optionIds, licenceExpiresOn)}
    >
      <CheckboxesField
        name="optionIds"
        label={`${driver.make} may serve`}
        choices={Object.fromEntries(choices)}
      />
      {driver.status === 'pending' && <ExpiryField />}
    </DialogButton>
  );
}
