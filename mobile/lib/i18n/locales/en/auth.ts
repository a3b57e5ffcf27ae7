export const auth = {
  tagline: 'Know every distance',
  expired: 'You’ve been signed out. Sign in again to continue; your scores are safe.',
  email: {
    title: 'Sign in or sign up',
    message: 'We’ll e-mail you a code. No password needed.',
    label: 'E-mail',
    placeholder: 'you@example.com',
    invalid: 'Enter an address like you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Enter your code',
    message: 'We sent a 6-digit code to {{email}}.',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds, number}} s',
    resent: 'A new code is on its way.',
    changeEmail: 'Change e-mail',
  },
  kakao: {
    or: 'or',
    submit: 'Continue with Kakao',
    cancelled: 'Kakao sign-in was cancelled.',
    failed: 'Kakao sign-in didn’t finish. Try again, or use your e-mail.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your rounds stay in your account.',
    confirm: 'Sign out',
  },
} as const;
