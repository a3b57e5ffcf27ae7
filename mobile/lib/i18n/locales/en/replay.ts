export const replay = {
  title: 'Shot replay · Hole {{hole, number}}',
  edit: 'Edit shots',
  play: 'Play',
  pause: 'Pause',
  playRound: 'Play round',
  playHole: 'Replay hole {{hole, number}}',
  holes: 'Hole to replay',
  position: 'Replay position',
  putts_one: '{{count}} putt',
  putts_other: '{{count}} putts',
  empty: {
    title: 'No shots on hole {{hole, number}}',
    message: 'Tap Mark shot at your ball as you play, or place your shots on the map now.',
    unmappedMessage: 'Tap Mark shot at your ball as you play, and your shots are replayed here.',
    action: 'Add shots',
  },
} as const;
