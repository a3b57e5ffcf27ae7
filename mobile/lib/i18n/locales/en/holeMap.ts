export const holeMap = {
  kinds: { map: 'Map', satellite: 'Satellite' },
  zoomToGreen: 'Zoom to the green',
  recentre: 'Recentre',
} as const;
