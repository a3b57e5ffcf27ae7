export const advice = {
  title: 'How this shot plays',
  playsLike: 'Plays like',
  distance: 'Distance',
  noForecast: 'No forecast for this hour',
  slope: {
    title: 'Slope',
    uphill: '{{height}} uphill',
    downhill: '{{height}} downhill',
    level: 'Level',
    unknown: 'No elevation data for this hole',
  },
  wind: {
    title: 'Wind',
    headwind: '{{speed, number}} m/s headwind',
    tailwind: '{{speed, number}} m/s tailwind',
    none: 'No headwind or tailwind',
  },
  temperature: {
    title: 'Temperature',
    detail: '{{temperature}}, compared with {{reference}}',
  },
  club: {
    longer: 'Longer',
    suggested: 'Suggested',
    shorter: 'Shorter',
    none: 'Add your clubs to get a suggestion',
  },
} as const;
