export const passes = {
  title: 'Watch passes',
  headline: 'Leave your phone in\u00a0the\u00a0cart',
  tagline: 'Distances and shot tracking on Galaxy Watch4 and later.',
  active: 'Active',
  remaining: 'Time left',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  timeLeft: '{{hours, number}} h {{minutes, number}} min left',
  endsAt: 'Ends {{time}}',
  endedAt: 'Your last pass ended {{time}}.',
  noPass: 'No active pass',
  noPassHint: 'Only the watch needs one.',
  unusedCount_one: '{{count}} unused 1-day pass',
  unusedCount_other: '{{count}} unused 1-day passes',
  unusedHint: 'A 1-day pass starts with your next round on the watch. Unused, it never expires.',
  unusedKeptHint: 'Kept until your current pass ends.',
  choosePlan: 'Choose a pass',
  plans: {
    annual: {
      name: 'Annual pass',
      period: '365 days from purchase',
      buy: 'Buy annual · {{price}}',
    },
    day: {
      name: '1-day pass',
      period: '24 hours from the start of your round',
      buy: 'Buy 1 day · {{price}}',
    },
  },
  pricesUnavailable: 'The store didn’t send its prices. Check your connection and store account.',
  included: 'On your wrist',
  benefits: {
    distances: {
      title: 'Front, pin and back',
      detail: 'From the watch’s own GPS, adjusted for slope.',
    },
    pins: {
      title: 'Live pin positions',
      detail: 'When the course moves a pin, your watch follows.',
    },
    shots: {
      title: 'One-tap shot tracking',
      detail: 'Mark each shot and replay it on your phone.',
    },
  },
  restore: 'Restore purchases',
  terms:
    'Passes are one-time purchases and never renew. A pass that ends during a round lasts until that round is over. The store handles refunds.',
  buyAnyway: 'Buy anyway',
  setUpWatch: 'Set up',
  warnings: {
    notPaired: {
      title: 'No Galaxy Watch found',
      message: 'A pass works only with a Galaxy Watch paired to your phone.',
    },
    unsupported: {
      title: 'Galaxy Watch needs an Android phone',
      message:
        'A pass can’t be used with this iPhone or an Apple Watch. It works when you sign in on an Android phone with a Galaxy Watch.',
    },
  },
  outcomes: {
    added: {
      title: 'Watch pass added',
      message: 'Open Pinward on your watch when you reach the course.',
    },
    pending: {
      title: 'Waiting for payment',
      message: 'Your pass is added as soon as the store approves the payment.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    refused: {
      title: 'The store declined the payment',
      message: 'You haven’t been charged. Check your payment method and try again.',
    },
    storeUnavailable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    deliveryDelayed: {
      title: 'Paid. Your pass is on its way',
      message: 'We add it automatically once Pinward can be reached. Don’t buy it again.',
    },
    rejected: {
      title: 'No pass was added',
    },
    restored: {
      title: 'Passes restored',
      message: 'Your passes are up to date.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This account has no active or unused pass.',
    },
  },
} as const;
