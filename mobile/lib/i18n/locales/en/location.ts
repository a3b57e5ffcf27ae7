export const location = {
  allow: 'Allow location',
  titles: {
    undetermined: 'Use your location',
    denied: 'Location is off',
    approximate: 'Precise location is off',
  },
  messages: {
    distances: 'Pinward needs your location to start a round and measure distances.',
    nearby: 'Allow location to see the courses nearest to you and to get GPS distances.',
    approximate:
      'An approximate location can be a kilometre out. Turn on Precise Location to get distances.',
  },
} as const;
