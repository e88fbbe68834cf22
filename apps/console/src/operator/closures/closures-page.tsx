import {
  decodeLine,
  type LatLng,
  limits,
  revisionOf,
  type RouteReply,
  type StreetClosure,
} from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RouteMap } from '../../common/route-map';
import { useCity, useCityFormats } from '../city-formats';
import { ChangeButton } from '../parts/change-button';
import { DataTable } from '../parts/data-table';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { Problem } from '../parts/problem';
import { SteadyRows } from '../parts/steady-rows';
import { operatorApi, operatorQuery } from '../server-data';
import { CloseButton } from './close-button';

const POLL_MS = 30_000;

type Selection = RouteReply<'findStretch'> & { points: LatLng[] };

const nameOf = ({ name }: { name: string }): string => name || 'Unnamed street';

function ClosureTable({
  closures,
  onShow,
}: {
  closures: StreetClosure[];
  onShow(point: LatLng): void;
}): ReactElement {
  const { dateTime } = useCityFormats();
  if (closures.length === 0) return <p className="card op-empty">No street is closed.</p>;
  function show({ polyline }: StreetClosure): void {
    const line = decodeLine(polyline);
    onShow(line[line.length >> 1]);
  }
  return (
    <DataTable
      label="Closed streets"
      rows={closures}
      rowKey={({ id }) => id}
      columns={{
        Street: (closure) => (
          <>
            <strong>{nameOf(closure)}</strong>
            <small>{closure.lengthM} m</small>
          </>
        ),
        Since: ({ closedAt }) => dateTime(closedAt),
        Ends: ({ endsAt }) => (endsAt === null ? 'Until reopened' : dateTime(endsAt)),
        Actions: (closure) => (
          <div className="op-actions">
            <button type="button" className="button outline" onClick={() => show(closure)}>
              Show
            </button>
            <ChangeButton
              label="Reopen"
              send={() =>
                operatorApi.reopenStreet({ closureId: closure.id, seen: revisionOf.closure(closure) })
              }
            />
          </div>
        ),
      }}
    />
  );
}

export function ClosuresPage(): ReactElement {
  const [centre, setCentre] = useState(useCity().centre);
  const list = useQuery({
    ...operatorQuery('closures'),
    queryFn: () => operatorApi.listClosures(),
    refetchInterval: POLL_MS,
  });
  // One for each click, so that a click can be taken back.
  const [selections, setSelections] = useState<Selection[]>([]);
  const selection = selections.at(-1);
  const extend = useMutation({
    mutationFn: async (points: LatLng[]) => ({ ...(await operatorApi.findStretch({ points })), points }),
    onSuccess: (next) => setSelections((earlier) => [...earlier, next]),
  });

  function pick(point: LatLng): void {
    const points = [...(selection?.points ?? []), point];
    if (!extend.isPending && points.length <= limits.closurePoints) extend.mutate(points);
  }

  function keep(count: number): void {
    extend.reset();
    setSelections(selections.slice(0, count));
  }

  function show(point: LatLng): void {
    setCentre(point);
    scrollTo(0, 0);
  }

  return (
    <>
      <PageHead title="Closed streets" />
      <p className="quiet">
        Click a street to choose a block, and further along to lengthen the stretch. Close each side of a
        divided road by itself.
      </p>
      <RouteMap
        centre={centre}
        polyline={selection?.polyline}
        closedStreets={list.data?.closures.map(({ polyline }) => polyline)}
        onPick={pick}
      />
      <Problem error={extend.error} />
      {selection && (
        <div className="card op-actions">
          <p role="status">
            <strong>{nameOf(selection)}</strong>, {selection.lengthM} m
          </p>
          <CloseButton name={nameOf(selection)} points={selection.points} onClosed={() => keep(0)} />
          <button type="button" className="button outline" onClick={() => keep(-1)}>
            Undo last click
          </button>
          <button type="button" className="button outline" onClick={() => keep(0)}>
            Clear
          </button>
        </div>
      )}
      <Loaded query={list}>
        {({ closures }) => (
          <SteadyRows items={closures}>{(rows) => <ClosureTable closures={rows} onShow={show} />}</SteadyRows>
        )}
      </Loaded>
    </>
  );
}
