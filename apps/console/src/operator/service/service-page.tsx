import { zodResolver } from '@hookform/resolvers/zod';
import { revisionOf, type ServiceDetails, serviceDetailsSchemaFor, serviceLimits } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import { use, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { cityQuery, pageQueries } from '../../common/page-queries';
import { CityContext } from '../city-formats';
import { FormField } from '../parts/form-field';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { Problem } from '../parts/problem';
import { useAskBeforeLosing } from '../parts/typed-text';
import { useBaseline } from '../parts/use-baseline';
import { isOutdated, operatorApi, operatorQuery, useChange } from '../server-data';
import { FirstRunList, useFirstRun } from './first-run-list';

const upTo = (length: number): string => `Up to ${length.toLocaleString('en')} characters.`;
const asTyped = (details: ServiceDetails): ServiceDetails => details;

function DetailsForm({ details }: { details: ServiceDetails }): ReactElement {
  const schema = serviceDetailsSchemaFor(use(CityContext)?.country ?? '');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: details, mode: 'onTouched' });
  const { isDirty } = form.formState;
  useAskBeforeLosing(isDirty);
  const save = useChange((typed: ServiceDetails & { seen: string }) => operatorApi.saveServiceDetails(typed));
  const [baseline, startFrom] = useBaseline(form, details, save.error, asTyped);
  // What was typed during a save would be replaced by the reply.
  const field = { readOnly: save.isPending };

  function onSaved(saved: ServiceDetails): void {
    startFrom(saved);
    void pageQueries.invalidateQueries(cityQuery);
  }

  return (
    <form
      className="card op-stack"
      aria-labelledby="service-details"
      noValidate
      onSubmit={form.handleSubmit((typed) =>
        save.mutate({ ...typed, seen: revisionOf.service(baseline) }, { onSuccess: onSaved }),
      )}
    >
      <h2 id="service-details">Your service</h2>
      <p className="quiet">Anyone can read this, as plain text. Write it in your riders’ language.</p>
      <FormProvider {...form}>
        <FormField name="name" label="Service name" hint={upTo(serviceLimits.name)} {...field} />
        <FormField name="supportPhone" label="Support phone" type="tel" {...field} />
        <FormField name="supportEmail" label="Support email" inputMode="email" {...field} />
        <FormField
          name="settlingUp"
          label="How drivers settle up"
          hint={`Where and when they pay commission and are paid. ${upTo(serviceLimits.settlingUp)}`}
          rows={3}
          {...field}
        />
        <FormField
          name="terms"
          label="Terms of use"
          hint={upTo(serviceLimits.legalText)}
          rows={6}
          {...field}
        />
        <FormField
          name="privacyPolicy"
          label="Privacy policy"
          hint={`Shown above the list of what the app collects. ${upTo(serviceLimits.legalText)}`}
          rows={6}
          {...field}
        />
      </FormProvider>
      <Problem error={save.error} />
      {isOutdated(save.error) && (
        <p>The form now has the other operator’s texts, except in the fields that you edited.</p>
      )}
      <div className="op-actions">
        <button className="button" disabled={save.isPending}>
          Save
        </button>
        <span className="quiet" role="status">
          {isDirty ? 'Not saved yet' : save.isSuccess && 'Saved'}
        </span>
      </div>
    </form>
  );
}

export function ServicePage(): ReactElement {
  // Never from the cache: a form that starts from old texts would save them back.
  const details = useQuery({
    ...operatorQuery('service'),
    queryFn: () => operatorApi.getServiceDetails(),
    gcTime: 0,
  });
  return (
    <>
      <PageHead title="Service" />
      <div className="op-split op-from-top">
        <Loaded query={useFirstRun()}>{(steps) => <FirstRunList steps={steps} />}</Loaded>
        <Loaded query={details}>{(saved) => <DetailsForm details={saved} />}</Loaded>
      </div>
    </>
  );
}
