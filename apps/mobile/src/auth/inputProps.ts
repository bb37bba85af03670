import { EMAIL_CODE_LENGTH } from '@quotepin/contracts';
import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS: TextInputProps = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
};

export const CODE_INPUT_PROPS: TextInputProps = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
  maxLength: EMAIL_CODE_LENGTH,
};
