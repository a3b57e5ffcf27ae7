export const account = {
  menu: {
    favourites: 'Favourites',
    reviews: 'My reviews',
    downloads: 'Downloads',
    golfSection: 'On the course',
    helpSection: 'Help and legal',
    accountSection: 'Account',
    signOut: 'Sign out',
    version: 'Pinward {{version}}',
  },
  profile: { kakaoAccount: 'Signed in with Kakao', memberSince: 'Member since {{date}}' },
  name: {
    label: 'Name',
    hint: 'Shown on scorecards and with your reviews.',
    required: 'Enter a name.',
    edit: 'Edit name',
  },
  firstRun: {
    profileTitle: 'Welcome to Pinward',
    profileMessage: 'Two things before you tee off. You can change both in My page.',
    next: 'Continue',
    otherAccount: 'Use another account',
    locationTitle: 'Distances need your location',
    locationMessage: 'Your phone will ask next. Allow precise location while using the app.',
    distances: {
      title: 'Front, pin and back',
      message: 'Measured from where you stand, and adjusted for slope.',
    },
    nearby: { title: 'Courses near you', message: 'Start your round as soon as you arrive.' },
    privacy: { title: 'No trail of your movements', message: 'We keep only the shots you mark.' },
  },
  settings: {
    title: 'Settings',
    roundSection: 'During a round',
    unit: { title: 'Distance unit', metres: 'Metres', yards: 'Yards' },
    scoreDisplay: { title: 'Scorecard shows', strokes: 'Strokes', toPar: 'To par' },
    theme: { title: 'Theme', dark: 'Dark', light: 'Light', system: 'Auto' },
    language: { title: 'Language', en: 'English', ko: '한국어', system: 'Auto' },
    autoAdvance: {
      title: 'Auto-advance holes',
      subtitle: 'As you walk to the next tee.',
    },
    keepAwake: {
      title: 'Keep the screen on',
      subtitle: 'While a hole is shown. Uses more battery.',
    },
  },
  export: {
    title: 'Export my data',
    subtitle: 'CSV files that open in any spreadsheet.',
    rounds: { title: 'Rounds', subtitle: 'Your score on every hole' },
    shots: { title: 'Shots', subtitle: 'Club, distance and position' },
    unsent: 'Some changes on this phone haven’t been sent yet and won’t be included.',
    failed: 'The export didn’t finish. Check your connection and try again.',
  },
  deletion: {
    title: 'Delete account',
    introduction:
      'Your account closes at once on every device, and everything below is erased within 30 days.',
    rounds: {
      title: 'Rounds, scores, shots and videos',
      message: 'Your playing partners keep their own scorecards.',
    },
    passes: {
      title: 'Watch passes, even unused ones',
      message: 'They can’t be restored or moved to a new account.',
    },
    reviews: { title: 'Reviews and ratings', message: 'They disappear from courses at once.' },
    other: {
      title: 'Profile and saved items',
      message: 'Favourites, clubs, support chats and the courses downloaded to this phone.',
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Your rounds and any unused watch passes go with it. This can’t be undone.',
    confirm: 'Delete permanently',
    done: 'Your account has been deleted.',
  },
  legal: {
    privacyTitle: 'Privacy notice',
    privacyIntroduction: 'Pinward keeps what it needs to score your rounds. It has no advertising.',
    stored: {
      title: 'What we store',
      message:
        'Your e-mail address or Kakao ID, name, language, rounds, scores, shots, clubs, videos, reviews, favourites, watch passes and support messages.',
    },
    location: {
      title: 'Your location',
      message:
        'Distances are calculated on your device. Your position is sent to us to find nearby courses and to check that you’re on the course at the start of a round. Only the shots you mark are saved.',
    },
    visibility: {
      title: 'Who can see it',
      message:
        'Golfers in your round see your name, and the one who started it sees your scores. Reviews are public with your name. No other golfer sees your shots unless you share a video.',
    },
    providers: {
      title: 'Other companies',
      message:
        'Apple or Google takes payment for passes; we never see your card. Kakao handles Kakao sign-in. Crash reports go to Google’s Firebase Crashlytics, with your device model but without your e-mail address or position.',
    },
    control: {
      title: 'Export and deletion',
      message:
        'You can export your rounds or delete your account in My page. A deleted account’s data is erased within 30 days. We keep an anonymous record of each purchase so that it can’t be used twice.',
    },
    attributionsTitle: 'Data and credits',
    attributionsIntroduction:
      'Pinward is built on this open work. Each course also names the source of its own map and imagery.',
    uses: { maps: 'Course maps', weather: 'Weather', typeface: 'Typeface', icons: 'Icons' },
  },
} as const;
