export const watch = {
  title: 'Galaxy Watch',
  statuses: {
    connected: {
      title: 'Connected',
      detail: 'Your watch gets the course, live pins and your unit from this phone.',
    },
    disconnected: {
      title: 'Not connected',
      detail:
        'Turn on Bluetooth and bring your watch closer. Shots marked meanwhile arrive when it reconnects.',
    },
    appMissing: {
      title: 'Watch app not installed',
      detail: 'Your watch is paired. Install Pinward on it to continue.',
    },
    notPaired: {
      title: 'No watch found',
      detail: 'Pinward works on Galaxy Watch4 and later.',
    },
    unsupported: {
      title: 'Needs an Android phone',
      detail:
        'Pinward’s watch app runs on Galaxy Watch4 and later, which can’t pair with an iPhone. Everything else works on this phone.',
    },
  },
  setUp: 'Set up',
  step: 'Step {{number, number}}',
  stepDone: 'Step {{number, number}}, done',
  steps: {
    pair: {
      title: 'Pair your watch',
      detail: 'Use the Galaxy Wearable app on this phone.',
    },
    install: {
      title: 'Install Pinward on the watch',
      detail: 'Choose your watch in Google Play, then open the app and allow location.',
    },
    pass: {
      title: 'Get a watch pass',
      detail: 'For a year, or for a single day.',
    },
    battery: {
      title: 'Keep pins live in the cart',
      detail:
        'Set Pinward’s battery use to Unrestricted, so pins arrive at once while this phone is locked.',
    },
  },
  openPlayStore: 'Open Google Play',
  seePasses: 'See passes',
  onTheCourse: 'On the course',
  tips: {
    start: {
      title: 'Start on watch or phone',
      detail:
        'Tap Start on the watch, or start on this phone while the watch is connected. Either way, a 1-day pass begins if no pass is active.',
    },
    holes: {
      title: 'Swipe to change hole',
      detail: 'The watch moves on as you reach the next tee. Swipe left to pick a hole yourself.',
    },
    range: {
      title: 'Out of range is fine',
      detail: 'Distances stay on the watch, and marked shots wait until you’re back at the cart.',
    },
    stop: {
      title: 'Finishing',
      detail: 'Finish the round on your phone and the watch stops its GPS.',
    },
  },
  relay: {
    title: 'Watch round in progress',
    body: 'Sending pins to your watch and saving your shots.',
  },
} as const;
