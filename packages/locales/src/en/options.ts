export const options = {
  none: { bike: 'no bikes', car: 'no cars' },
  bookFor: 'Book %{name} · %{amount}',
  fareTitle: 'Your %{name} fare',
  searching: 'Finding your %{name} ride',
  replaced: 'The options on offer have changed, so %{name} is chosen now.',
  taken: 'Requests that you take',
  keepOne: 'Keep at least one. To get no requests, go offline.',
  noneOffered: 'No ride option that your vehicle may serve is on offer now, so no requests will come.',
};
