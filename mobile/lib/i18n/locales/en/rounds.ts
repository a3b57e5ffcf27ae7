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
  unsent: {
    title: 'Unsent changes',
    waitingMessage: 'These are saved on this phone, and are sent as soon as there is a signal.',
    refusedMessage:
      'The server didn’t accept some changes. They stay on this phone until you discard them.',
    send: 'Send now',
    discard: 'Discard',
    discardLabel: 'Discard: {{change}}',
    discardTitle: 'Discard this change?',
    discardMessage: 'It exists only on this phone and can’t be recovered.',
    discardStartMessage:
      'The round and all its scores exist only on this phone, and can’t be recovered.',
    discardGuestMessage: 'The guest’s scores exist only on this phone, and can’t be recovered.',
    emptyTitle: 'Everything is synced',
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
    leave: 'Round left',
    delete: 'Round deleted',
  },
} as const;
