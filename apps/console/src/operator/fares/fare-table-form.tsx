import { zodResolver } from '@hookform/resolvers/zod';
import { NO_SURGE_BP, priceTrip, splitFare, type FareFigures, type RideOptionRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useCityFormats } from '../city-formats';
import { Facts } from '../parts/facts';
import { FormField } from '../parts/form-field';
import { Problem } from '../parts/problem';
import { useAskBeforeLosing } from '../parts/typed-text';
import { operatorApi, useChange } from '../server-data';
import { optionName } from './ride-options';
import { asTypedFares, rateLabels, typedFaresSchema } from './typed-fares';

const SAMPLE_TRIP = { distanceM: 5000, durationS: 900 };

function SampleFare({ settings }: { settings: FareFigures }): ReactElement {
  const { money } = useCityFormats();
  const { total } = priceTrip(settings, SAMPLE_TRIP, NO_SURGE_BP);
  const { payout, commission } = splitFare(total, settings.commissionBp);
  const surged = priceTrip(settings, SAMPLE_TRIP, Math.round(settings.surgeCap * NO_SURGE_BP));
  return (
    <Facts
      amounts
      of={{
        'Rider pays': <strong>{money(total)}</strong>,
        'Driver gets': money(payout),
        Commission: money(commission),
        'At top surge': money(surged.total),
      }}
    />
  );
}

export function FareTableForm({ option }: { option: RideOptionRecord }): ReactElement {
  const { optionId, fares: table } = option;
  const { currency } = table;
  const name = optionName(option);
  const schema = typedFaresSchema(currency);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: asTypedFares(table),
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;
  useAskBeforeLosing(isDirty);
  const typed = schema.safeParse(useWatch({ control: form.control }));
  const save = useChange((settings: FareFigures) => operatorApi.saveOptionFares({ optionId, ...settings }));
  // What was typed during a save would be replaced by the reply.
  const field = { inputMode: 'decimal', readOnly: save.isPending } as const;
  const submit = form.handleSubmit((settings) =>
    save.mutate(settings, { onSuccess: (saved) => form.reset(asTypedFares(saved)) }),
  );

  return (
    <form className="op-stack" aria-label={`${name} fares`} noValidate onSubmit={submit}>
      {!table.confirmed && currency !== 'EUR' && (
        <p className="notice">
          These figures suit euros. Riders pay them in {currency} until you save your own.
        </p>
      )}
      <div className="op-fields">
        <FormProvider {...form}>
          {Object.entries(rateLabels).map(([rate, label]) => (
            <FormField key={rate} name={rate} label={`${label} (${currency})`} {...field} />
          ))}
          <FormField name="surgeCap" label="Top surge (×)" {...field} />
          <FormField name="commission" label="Commission (%)" {...field} />
        </FormProvider>
      </div>
      <div className="notice op-stack">
        <h3>
          Sample fare: {SAMPLE_TRIP.distanceM / 1000} km in {SAMPLE_TRIP.durationS / 60} minutes
        </h3>
        {typed.success ? <SampleFare settings={typed.data} /> : <p>Correct the figures above to see it.</p>}
      </div>
      <Problem error={save.error} />
      <div className="op-actions">
        <button className="button" disabled={save.isPending}>
          {table.confirmed ? 'Save' : 'Confirm'} {name} fares
        </button>
        <span className="quiet" role="status">
          {isDirty ? 'Not saved yet' : save.isSuccess && 'Saved'}
        </span>
      </div>
    </form>
  );
}
