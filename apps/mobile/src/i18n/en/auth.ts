export const auth = {
  tagline: 'Every answer, pinned to the moment it was said.',
  email: 'Email',
  emailInvalid: 'Enter your email address.',
  password: 'Password',
  passwordInvalid: 'Use at least 8 characters.',
  signIn: 'Sign in',
};

export const authErrors = {
  invalid_credentials: 'That password does not match this email.',
  invalid_token:
    'You were signed out. Your recordings and edits are kept on this phone until you sign in again.',
};
