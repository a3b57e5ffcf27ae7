export const shots = {
  title: 'Shots',
  shot: 'Shot {{number, number}}',
  hole: 'Hole {{hole, number}}',
  club: 'Club',
  clubTitle: 'Club for shot {{number, number}}',
  lastShot: '{{distance}} from shot {{number, number}}. Edit shots',
  addTeeShot: 'Add tee shot',
  limit: 'A hole can have up to {{maxCount, number}} shots.',
  mark: {
    action: 'Mark shot',
    done: 'Shot {{number, number}} marked',
    notYet: 'Shot not marked yet',
    anyway: 'Mark here anyway',
    place: 'Place it on the map',
  },
  problems: {
    noFix: {
      title: 'Finding your position…',
      message: 'Stay at your ball. The shot is marked as soon as GPS finds you.',
    },
    lowAccuracy: {
      title: 'GPS is weak (±{{accuracy}})',
      message: 'Stay at your ball. The shot is marked as soon as the signal improves.',
    },
    timeout: {
      title: 'Still at your ball?',
      message: 'GPS took too long, so this shot won’t be marked automatically.',
    },
    farFromHole: {
      title: 'You’re far from hole {{hole, number}}',
      message: 'If you’re playing another hole, close this and switch to it first.',
    },
  },
  editor: {
    moveHint: 'Drag or tap to move shot {{number, number}}',
    addHint: 'Tap where you played from',
    add: 'Add',
    addAfter: 'Add a shot after shot {{number, number}}',
    hole: 'Hole',
    reassign: 'Move to another hole',
    moved: 'Shot {{number, number}} moved',
    reassigned: 'Shot moved to hole {{hole, number}}',
    deleted: 'Shot {{number, number}} deleted',
    unmappedTitle: 'This hole has no map',
    unmappedMessage:
      'Use Mark shot at your ball during the round. Here you can then set a shot’s club, move it to another hole or delete it.',
  },
} as const;
