/** A counting sort: the indices whose key is `k` are `members[first[k]]` up to `members[first[k + 1]]`. */
export function groupByKey(
  keys: ArrayLike<number>,
  keyCount: number,
): { first: Int32Array; members: Int32Array } {
  const first = new Int32Array(keyCount + 1);
  for (let i = 0; i < keys.length; i++) first[keys[i] + 1]++;
  for (let key = 0; key < keyCount; key++) first[key + 1] += first[key];
  const next = first.slice();
  const members = new Int32Array(keys.length);
  for (let i = 0; i < keys.length; i++) members[next[keys[i]]++] = i;
  return { first, members };
}
