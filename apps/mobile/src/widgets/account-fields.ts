export const EMAIL_FIELD = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD = {
  name: 'password',
  hint: 'At least 8 characters.',
  secureTextEntry: true,
  autoComplete: 'new-password',
  autoCapitalize: 'none',
} as const;
