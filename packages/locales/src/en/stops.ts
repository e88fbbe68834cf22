export const stops = {
  vague: 'We know only roughly where you are, so show us where to pick you up.',
  old: 'Your last position is a few minutes old, so show us where to pick you up.',
  placePin: 'Place the pin',
  farFromRoad: 'No driver can stop near here. Move the pin closer to a road.',
  walk: { pickup: '%{distance} walk to the pickup', dropoff: '%{distance} walk from the drop-off' },
};
