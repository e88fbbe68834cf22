import { limits, type LatLng } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RouteMap } from '../../common/route-map';
import { Problem } from '../parts/problem';
import { operatorApi } from '../server-data';

/** The form's `pin`: set by a search, which also takes coordinates, and moved by a click on the map. */
export function PinField({ start }: { start: LatLng }): ReactElement {
  const id = useId();
  const { field, fieldState } = useController<{ pin: LatLng | null }, 'pin'>({ name: 'pin' });
  const [centre, setCentre] = useState(start);
  const [query, setQuery] = useState('');
  const search = useMutation({
    mutationFn: () => operatorApi.searchPlaces({ query }),
    onSuccess({ places: [first] }) {
      if (!first) return;
      setCentre(first);
      field.onChange({ lat: first.lat, lng: first.lng });
    },
  });
  const found = search.data?.places.at(0);
  const outcome = found ? `Found ${found.name}.` : (search.data?.hint?.message ?? 'Nothing was found.');

  return (
    <>
      <div className="op-field">
        <label htmlFor={id}>Find on the map</label>
        <div className="op-find">
          <input
            id={id}
            autoComplete="off"
            placeholder="A name, an address or coordinates"
            maxLength={limits.queryLength}
            value={query}
            onChange={(event) => setQuery(event.target.value)}
            onKeyDown={(event) => {
              if (event.key !== 'Enter') return;
              event.preventDefault();
              search.mutate();
            }}
          />
          <button
            type="button"
            className="button outline"
            disabled={search.isPending}
            onClick={() => search.mutate()}
          >
            Find
          </button>
        </div>
        {fieldState.error && <p role="alert">{fieldState.error.message}</p>}
      </div>
      <Problem error={search.error} />
      <small className="quiet" role="status">
        {search.isSuccess && outcome} Click the map where a vehicle should stop.
      </small>
      <RouteMap
        centre={centre}
        pickup={field.value}
        onPick={({ lat, lng }) => field.onChange({ lat, lng })}
      />
    </>
  );
}
