import { zodResolver } from '@hookform/resolvers/zod';
import {
  type FareFigures,
  isStandardOption,
  NO_SURGE_BP,
  priceTrip,
  revisionOf,
  type RideOptionRecord,
  splitFare,
  tariffOf,
} from '@ride/contract';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useCityFormats } from '../city-formats';
import { Facts } from '../parts/facts';
import { FormField } from '../parts/form-field';
import { HeldDialog } from '../parts/held-dialog';
import { Problem } from '../parts/problem';
import { useAskBeforeLosing } from '../parts/typed-text';
import { useBaseline } from '../parts/use-baseline';
import { isOutdated, operatorApi, useChange } from '../server-data';
import { useFirstRun } from '../service/first-run-list';
import { FaresLine } from './fares-line';
import { optionName } from './ride-options';
import { questionAbout, SAMPLE_TRIP } from './sample-trip';
import { asTypedFares, rateLabels, typedFaresSchema } from './typed-fares';

function SampleFare({ settings }: { settings: FareFigures }): ReactElement {
  const { money, currency, fareStep } = useCityFormats();
  const tariff = tariffOf(settings, currency, fareStep);
  const { total } = priceTrip(tariff, SAMPLE_TRIP, NO_SURGE_BP);
  const { payout, commission } = splitFare(total, settings.commissionBp);
  const surged = priceTrip(tariff, SAMPLE_TRIP, Math.round(settings.surgeCap * NO_SURGE_BP));
  return (
    <Facts
      amounts
      of={{
        'Rider pays': <strong>{money(total)}</strong>,
        'Driver gets': money(payout),
        Commission: money(commission),
        'At top surge': money(surged.total),
        'Rounded down to': fareStep > 1 && money(fareStep),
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
  const save = useChange((change: FareFigures & { seen: string }) =>
    operatorApi.saveOptionFares({ optionId, ...change }),
  );
  const [baseline, onSaved] = useBaseline(form, table, save.error, asTypedFares);
  // What was typed during a save would be replaced by the reply.
  const field = { inputMode: 'decimal', readOnly: save.isPending } as const;
  const { fareStep } = useCityFormats();
  const isSold = useFirstRun().data?.startingFaresApply && isStandardOption(optionId);
  const [question, setQuestion] = useState<{ text: string; settings: FareFigures } | null>(null);

  function send(settings: FareFigures): void {
    setQuestion(null);
    save.mutate({ ...settings, seen: revisionOf.fares(baseline) }, { onSuccess: onSaved });
  }
  const submit = form.handleSubmit((settings) => {
    const text = questionAbout(settings, table, fareStep);
    if (text) setQuestion({ text, settings });
    else send(settings);
  });

  return (
    <form className="op-stack" aria-label={`${name} fares`} noValidate onSubmit={submit}>
      {!table.confirmed && currency !== 'EUR' && (
        <p className="notice">
          These figures suit euros. {isSold ? `Riders pay them in ${currency}` : `Nobody can book ${name}`}{' '}
          until you confirm your own.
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
      {isOutdated(save.error) && (
        <p>
          Another operator, or an earlier try of yours, saved these. Only the fields that you edited still
          differ. <FaresLine fares={table} />
        </p>
      )}
      <div className="op-actions">
        <button className="button" disabled={save.isPending}>
          {table.confirmed ? 'Save' : 'Confirm'} {name} fares
        </button>
        <span className="quiet" role="status">
          {isDirty ? 'Not saved yet' : save.isSuccess && 'Saved'}
        </span>
      </div>
      {question && (
        <HeldDialog title={`Save these ${name} fares?`} onDismiss={() => setQuestion(null)}>
          <p>{question.text}</p>
          <div className="op-actions">
            <button type="button" className="button outline" onClick={() => setQuestion(null)}>
              Go back
            </button>
            <button type="button" className="button danger" onClick={() => send(question.settings)}>
              Save anyway
            </button>
          </div>
        </HeldDialog>
      )}
    </form>
  );
}
