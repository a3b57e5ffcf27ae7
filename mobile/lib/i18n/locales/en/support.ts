export const support = {
  title: 'Support',
  subtitle: 'Ask us anything',
  unreadReplies_one: '{{count}} new reply',
  unreadReplies_other: '{{count}} new replies',
  staffName: 'Pinward support',
  email: 'E-mail {{email}}',
  call: 'Call {{phone}}',
  empty: {
    title: 'How can we help?',
    message:
      'Write to us below and our reply will appear here. For a wrong distance, tell us the course and hole.',
  },
  composer: { label: 'Message', placeholder: 'Write a message', send: 'Send' },
  discard: {
    title: 'Delete this message?',
    message: 'It hasn’t been sent, so support won’t see it.',
    confirm: 'Delete message',
  },
  delivery: { sending: 'Sending…', failed: 'Not sent', sent: 'Sent', read: 'Read' },
} as const;
