import { limits, type OperatorPlace, pointSchema, revisionOf } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCity } from '../city-formats';
import { DataTable } from '../parts/data-table';
import { ConfirmButton, DialogButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { SteadyRows } from '../parts/steady-rows';
import { operatorApi, operatorQuery } from '../server-data';
import { PinField } from './pin-field';
import './places.css';

const TOO_LONG = `A name may have ${limits.nameLength} characters.`;

const typedPlaceSchema = z.object({
  name: z.string().trim().min(1, 'Give the place a name.').max(limits.nameLength, TOO_LONG),
  otherNames: z
    .string()
    .transform((text) => text.split(';').flatMap((name) => name.trim() || []))
    .refine((names) => names.length <= limits.otherNames, `Give at most ${limits.otherNames} other names.`)
    .refine((names) => names.every((name) => name.length <= limits.nameLength), TOO_LONG),
  pin: z.object(pointSchema.shape, 'Find the place, or click the map to set its pin.'),
});

function PlaceButton({ place }: { place?: OperatorPlace }): ReactElement {
  const { centre } = useCity();
  return (
    <DialogButton
      label={place ? 'Change' : 'Add a place'}
      title={place ? `Change ${place.name}` : 'Add a place'}
      effect="Riders find it first, by any of its names. It replaces a nearby place on the map that has one of those names."
      confirm="Save place"
      schema={typedPlaceSchema}
      initial={{
        name: place?.name ?? '',
        otherNames: place?.otherNames.join('; ') ?? '',
        pin: place ? { lat: place.lat, lng: place.lng } : null,
      }}
      send={({ pin, ...names }, key) =>
        operatorApi.saveOperatorPlace({
          ...names,
          ...pin,
          placeId: place?.id ?? key,
          seen: place && revisionOf.place(place),
        })
      }
    >
      <FormField name="name" label="Name" />
      <FormField name="otherNames" label="Other names, with semicolons between (optional)" />
      <PinField start={place ?? centre} />
    </DialogButton>
  );
}

function PlaceTable({ places }: { places: OperatorPlace[] }): ReactElement {
  if (places.length === 0)
    return <p className="card op-empty">No places yet. Riders search the map alone.</p>;
  return (
    <DataTable
      label="Places"
      rows={places}
      rowKey={({ id }) => id}
      columns={{
        Place: ({ name, otherNames }) => (
          <>
            <strong className="op-typed">{name}</strong>
            <small className="op-typed">{otherNames.join('; ')}</small>
          </>
        ),
        Pin: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
        Actions: (place) => (
          <div className="op-actions">
            <PlaceButton place={place} />
            <ConfirmButton
              label="Delete"
              title={`Delete ${place.name}?`}
              effect="Search will no longer offer it. Booked rides and riders’ saved places keep their pins."
              confirm="Delete place"
              danger
              send={() =>
                operatorApi.deleteOperatorPlace({ placeId: place.id, seen: revisionOf.place(place) })
              }
            />
          </div>
        ),
      }}
    />
  );
}

export function PlacesPage(): ReactElement {
  const list = useQuery({ ...operatorQuery('places'), queryFn: () => operatorApi.listOperatorPlaces() });
  return (
    <>
      <PageHead title="Places">
        <PlaceButton />
      </PageHead>
      <p className="quiet">
        Give an airport or a station its real pickup point, or add a place that the map lacks or that people
        call by another name.
      </p>
      <Loaded query={list}>
        {({ places }) => <SteadyRows items={places}>{(shown) => <PlaceTable places={shown} />}</SteadyRows>}
      </Loaded>
    </>
  );
}
