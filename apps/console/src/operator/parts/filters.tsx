import { limits } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';

// Filters live in the address, so that Back and a pasted link both keep them.

type Filters<Name extends string> = Record<Name, string>;

/** The address with some filters changed and the others kept. An empty one is left out. */
function changed(params: URLSearchParams, changes: Partial<Filters<string>>): URLSearchParams {
  const entries = Object.entries({ ...Object.fromEntries(params), ...changes });
  return new URLSearchParams(entries.flatMap(([name, value]) => (value ? [[name, value]] : [])));
}

export function useFilters<Name extends string>(
  ...names: Name[]
): [Filters<Name>, (changes: Partial<Filters<Name>>) => void] {
  const [params, setParams] = useSearchParams();
  const values = Object.fromEntries(names.map((name) => [name, params.get(name) ?? ''])) as Filters<Name>;
  return [values, (changes) => setParams(changed(params, changes), { replace: true })];
}

/** The chosen tab; the first unless the address names another. */
export function useShownTab<Value extends string>(tabs: Record<Value, string>): Value {
  const shown = useSearchParams()[0].get('show');
  const values = Object.keys(tabs) as Value[];
  return values.find((value) => value === shown) ?? values[0];
}

interface FilterTabsProps {
  tabs: Record<string, string>;
  /** The search spans every tab, so none is marked while it lasts, and choosing one ends it. */
  endsSearch?: boolean;
}

export function FilterTabs({ tabs, endsSearch = false }: FilterTabsProps): ReactElement {
  const [params] = useSearchParams();
  const isSearching = endsSearch && params.has('query');
  const shown = useShownTab(tabs);
  return (
    <nav className="op-tabs" aria-label="Show">
      {Object.entries(tabs).map(([value, label]) => (
        <Link
          key={value}
          to={`?${changed(params, { show: value, ...(endsSearch && { query: '' }) })}`}
          aria-current={value === shown && !isSearching}
        >
          {label}
        </Link>
      ))}
    </nav>
  );
}

export function useSearchText(): string {
  return useSearchParams()[0].get('query') ?? '';
}

export function SearchForm({ label }: { label: string }): ReactElement {
  const [params, setParams] = useSearchParams();
  const text = useSearchText();
  const search = (form: FormData): void =>
    setParams(changed(params, { query: String(form.get('query')).trim() }));
  return (
    <form key={text} className="op-search" role="search" action={search}>
      <label>
        {label}
        <input type="search" name="query" defaultValue={text} maxLength={limits.listFilterLength} />
      </label>
      <button className="button outline">Search</button>
    </form>
  );
}
