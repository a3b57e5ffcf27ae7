export const holeMap = {
  kinds: { map: 'Map', satellite: 'Satellite' },
  zoomToGreen: 'Zoom to the green',
  loadingImage: 'Loading image',
  reloadImage: 'Reload image',
  recentre: 'Recentre',
} as const;
