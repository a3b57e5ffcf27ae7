export const rounds = {
  you: 'You',
  partner: 'Partner',
  storageError:
    'This wasn’t saved: the phone’s storage is full or unavailable. Free some space and try again.',
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  refused_one: '{{count}} change not accepted',
  refused_other: '{{count}} changes not accepted',
  review: 'Review',
  signOutWarning_one:
    '{{count}} change hasn’t been sent. It stays on this phone until you sign in here again.',
  signOutWarning_other:
    '{{count}} changes haven’t been sent. They stay on this phone until you sign in here again.',
  noRound: {
    title: 'No round in progress',
    message: 'Choose a course to start a round.',
    action: 'Find a course',
  },
  ended: {
    title: 'This round has ended',
    message: 'Your scores are saved, and you can still add or edit them.',
    action: 'Review round',
  },
  unsent: {
    title: 'Unsent changes',
    waitingMessage: 'These are saved on this phone, and are sent as soon as there is a signal.',
    refusedMessage:
      'The server didn’t accept some changes. They stay on this phone until you discard them.',
    guestRefused:
      'The round filled up with four players before this guest was sent. Their scores stay in this list. To send them, remove another guest and tap Send now.',
    send: 'Send now',
    discard: 'Discard',
    discardLabel: 'Discard: {{change}}',
    discardAll: 'Discard all not accepted',
    discardTitle_one: 'Discard this change?',
    discardTitle_other: 'Discard {{count}} changes?',
    discardMessage: 'What you discard exists only on this phone and can’t be recovered.',
    startWarning: 'This discards the whole round, with all its scores.',
    guestWarning: 'This discards the guest’s scores too.',
    emptyTitle: 'Everything is sent',
    emptyMessage: 'Your scores and shots are saved to your account.',
  },
  changes: {
    start: 'Round started',
    score_one: 'Hole {{hole, number}}: {{count}} stroke',
    score_other: 'Hole {{hole, number}}: {{count}} strokes',
    noStrokes: 'Hole {{hole, number}}: no strokes',
    shot: 'Hole {{hole, number}}: shot marked',
    shotDeleted: 'Hole {{hole, number}}: shot removed',
    par: 'Hole {{hole, number}}: par {{par, number}}',
    nine: 'Second nine changed',
    guest: 'Guest: {{name}}',
    removeGuest: 'Guest removed',
    finish: 'Round finished',
    leave: 'Left the round',
    delete: 'Round deleted',
  },
} as const;
