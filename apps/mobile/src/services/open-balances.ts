import { api } from './api';

/** What the user owes and is owed, as rider and as driver together. Asked afresh, since it decides something final. */
export async function readOpenBalances(): Promise<{ owes: number; owed: number }> {
  const [{ balanceDue, credit }, { balance }] = await Promise.all([api.getWallet(), api.getEarnings({})]);
  return { owes: balanceDue + Math.max(0, -balance), owed: credit + Math.max(0, balance) };
}
