export const invitations = {
  title: 'Invitation',
  share: {
    action: 'Invite a partner',
    shortAction: 'Invite',
    message:
      'Partners join on their own phone and keep their own score. You see everyone’s scores.',
    beforeStart: 'Partners can join once you’ve started the round.',
    unsent: 'Partners can join once your phone is back online.',
    code: 'Invitation code',
    send: 'Share link',
    text: 'Join my round at {{courseName}} on Pinward ⛳\n{{url}}\nCode: {{code}}',
    failed: 'The invitation couldn’t be shared. Try again.',
  },
  enterCode: {
    title: 'Join a round',
    subtitle: 'With a code from your playing partner',
    label: 'Invitation code',
    placeholder: 'ABCDE-12345',
    hint: 'Type the 10 characters, or paste the whole invitation.',
    invalid: 'A code has 10 letters and digits, like ABCDE-12345.',
    submit: 'Continue',
  },
  invitedBy: '{{name}} invited you',
  invited: 'You’re invited',
  playerCount: '{{playerCount, number}} of {{maxCount, number}} players',
  competition: 'Competition',
  privacy: 'You keep your own score. The golfer who invited you can see and edit it.',
  join: 'Join round',
  leaveAndJoin: 'Leave it and join',
  notNow: 'Not now',
  openRound: 'Open round',
  openReview: 'See your scorecard',
  goHome: 'Go to Home',
  checkAgain: 'Check again',
  otherRound: {
    title: 'You’re in another round',
    message: 'Joining ends your round at {{courseName}}. Its scores stay in History.',
  },
  joined: { title: 'You’re already in this round', message: 'Pick up where you left off.' },
  finished: {
    title: 'This round has ended',
    message: 'Ask for a new invitation next time you play.',
  },
  full: {
    title: 'This round is full',
    message: 'A round has four players at most, guests included.',
  },
  unknown: {
    title: 'No round with this code yet',
    message:
      'Check the code {{code}}. If your partner hasn’t started the round yet, it will appear here when they do.',
    action: 'Enter another code',
  },
  invalid: {
    title: 'This link is incomplete',
    message: 'Type the code from the invitation instead.',
  },
} as const;
