export const map = {
  label: 'Map',
  credit: '© OpenStreetMap contributors',
  unavailable: 'No map on this device',
  stillWorks: 'Everything else works as usual.',
  you: 'You',
  nearby: { one: '1 driver nearby', other: '%{count} drivers nearby' },
};
