/** From flat to steep. Blue to orange, because red and green look alike to many golfers. */
export const slopeColors = [
  '#4f8fca',
  '#5c9dcf',
  '#6aaad4',
  '#77b8d9',
  '#89c5dc',
  '#a0d1de',
  '#b8dddf',
  '#d0e9e0',
  '#e0ebcf',
  '#eeeab9',
  '#fbe8a4',
  '#fad78e',
  '#f9c677',
  '#f8b561',
  '#f5a453',
  '#f0934d',
  '#eb8246',
  '#e57140',
  '#e0603a',
] as const;

export const greenColors = {
  turf: '#6fae4e',
  mowingLine: '#ffffff14',
  noData: '#8a8f88',
  fringe: '#35602f',
  side: '#24401f',
  contour: '#00000033',
  arrow: '#14181c',
} as const;
