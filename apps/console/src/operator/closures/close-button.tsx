import type { LatLng } from '@ride/contract';
import { fromZonedTime } from 'date-fns-tz';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCity } from '../city-formats';
import { SelectField } from '../parts/choice-fields';
import { DialogButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { operatorApi } from '../server-data';

const HOUR_MS = 3_600_000;
const PERIODS = {
  open: 'Until it is reopened',
  '1h': 'For 1 hour',
  '4h': 'For 4 hours',
  '24h': 'For 24 hours',
  until: 'Until a date and time',
};

function typedEnd(timeZone: string): z.ZodType<number | null, { period: string; until: string }> {
  return z.object({ period: z.string(), until: z.string() }).transform(({ period, until }, context) => {
    if (period === 'open') return null;
    if (period !== 'until') return Date.now() + parseInt(period) * HOUR_MS;
    const endsAt = fromZonedTime(until, timeZone).getTime();
    if (endsAt > Date.now()) return endsAt;
    context.addIssue({ code: 'custom', path: ['until'], message: 'Choose a date and time in the future.' });
    return z.NEVER;
  });
}

function UntilField(): ReactElement | null {
  const { timeZone } = useCity();
  if (useWatch({ name: 'period' }) !== 'until') return null;
  return <FormField name="until" type="datetime-local" label={`Reopens at (${timeZone})`} />;
}

interface CloseButtonProps {
  name: string;
  points: LatLng[];
  onClosed(): void;
}

export function CloseButton({ name, points, onClosed }: CloseButtonProps): ReactElement {
  const { timeZone } = useCity();
  return (
    <DialogButton
      label="Close this stretch"
      title={`Close ${name}?`}
      effect="Quotes and routes go round it in both directions, and nobody is picked up or set down on it. Streets that cross it stay open."
      confirm="Close street"
      danger
      schema={typedEnd(timeZone)}
      initial={{ period: 'open', until: '' }}
      send={(endsAt, closureId) => operatorApi.closeStreet({ closureId, points, endsAt }).then(onClosed)}
    >
      <SelectField name="period" label="How long" choices={PERIODS} />
      <UntilField />
    </DialogButton>
  );
}
