import { limits } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';

// Filters live in the address, so that Back and a pasted link both keep them.

/** The chosen tab; the first unless the address names another. */
export function useShownTab<Value extends string>(tabs: Record<Value, string>): Value {
  const shown = useSearchParams()[0].get('show');
  const values = Object.keys(tabs) as Value[];
  return values.find((value) => value === shown) ?? values[0];
}

export function FilterTabs({ tabs }: { tabs: Record<string, string> }): ReactElement {
  const shown = useShownTab(tabs);
  return (
    <nav className="op-tabs" aria-label="Show">
      {Object.entries(tabs).map(([value, label]) => (
        <Link key={value} to={`?show=${value}`} aria-current={value === shown}>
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
  const [, setParams] = useSearchParams();
  const text = useSearchText();
  const search = (form: FormData): void => setParams({ query: String(form.get('query')).trim() });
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
