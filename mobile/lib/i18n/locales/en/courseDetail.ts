export const courseDetail = {
  addFavourite: 'Add to favourites',
  removeFavourite: 'Remove from favourites',
  startRound: 'Start round',
  resumeRound: 'Resume round',
  layouts: 'Layouts',
  yardageBook: 'Yardage book',
  forecast: '7-day forecast',
  attribution: 'Course data: {{attribution}}',
  scoreOnly:
    'This course has no GPS maps yet. You can still keep score, set pars as you play and measure your shots.',
  features: {
    unavailable: '{{feature}}: not available',
    livePins: 'Live pins',
    greenSlopes: 'Green slopes',
    elevation: 'Elevation',
    satellite: 'Satellite view',
  },
  scorecard: {
    title: 'Scorecard',
    subtitle: {
      metres: '{{courseName}} · lengths in metres',
      yards: '{{courseName}} · lengths in yards',
    },
    hole: 'Hole',
    par: 'Par',
    handicap: 'Hcp',
    total: 'Tot',
    courseRating: 'Course rating',
    slopeRating: 'Slope rating',
  },
  trip: {
    title: 'For your trip',
    localTime: 'Local time',
  },
  restaurants: {
    title: 'Eat nearby',
    empty: 'No restaurants are listed near this course yet.',
    call: 'Call {{name}}',
  },
  booking: {
    action: 'Book',
    title: 'Book a tee time',
    online: 'Book online',
    call: 'Call the course',
  },
} as const;
