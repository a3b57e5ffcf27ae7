export const home = {
  title: 'Ready to play?',
  titlePlaying: 'Play well',
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  namedGreeting: '{{greeting}}, {{name}}',
  seeAllCourses: 'See all courses',
  arrival: {
    status: 'You’re at the course',
    now: 'Now',
    wind: 'm/s wind',
    play: 'Play',
    playLabel: 'Play a round at {{courseName}}',
  },
  round: {
    inProgress: 'Round in progress',
    hole: 'Hole',
    score: 'Score',
    through: 'Thru {{scoredHoleCount, number}}',
    resume: 'Resume',
    resumeLabel: 'Resume your round at {{courseName}}, hole {{hole, number}}',
  },
  weather: {
    title: 'This week',
    change: 'Change',
    changeLabel: 'Change the forecast course',
    pickerTitle: 'Show the weather for',
  },
} as const;
