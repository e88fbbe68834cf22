import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { nameOrDeleted } from '../wording';

/** A deleted account has no name, and no record to link to. */
export function UserLink({ id, name }: { id: string | null; name: string | null }): ReactElement {
  if (!id || !name) return <>{nameOrDeleted(null)}</>;
  return <Link to={`/console/users?query=${id}`}>{name}</Link>;
}
