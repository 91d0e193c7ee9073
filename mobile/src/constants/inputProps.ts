import { Platform, type TextInputProps } from 'react-native';

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const CURRENT_PASSWORD_INPUT: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const NEW_PASSWORD_INPUT: TextInputProps = { ...CURRENT_PASSWORD_INPUT, autoComplete: 'new-password' };

/** For invite codes, VINs, plates and licence numbers. */
export const CODE_INPUT: TextInputProps = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false };

export const PIN_INPUT: TextInputProps = {
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: 8,
};

/** The decimal pad of iOS has no minus sign. */
export const SIGNED_NUMBER_INPUT: TextInputProps = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};
