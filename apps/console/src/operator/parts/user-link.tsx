import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { nameOrDeleted } from '../labels';

export const accountPath = (userId: string): string => `/console/users?query=${userId}`;
export const driverPath = (userId: string): string => `/console/drivers/${userId}`;

interface UserLinkProps {
  id: string | null;
  name: string | null;
  /** Leads to their driver's record in place of their account. */
  asDriver?: boolean;
}

/** A deleted account has no name, and no record to link to. */
export function UserLink({ id, name, asDriver = false }: UserLinkProps): ReactElement {
  if (!id || !name) return <>{nameOrDeleted(null)}</>;
  return <Link to={asDriver ? driverPath(id) : accountPath(id)}>{name}</Link>;
}
