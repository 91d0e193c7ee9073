import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { COLOR, CORNER, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translateErrorCode } from '../../utils/errorText';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Row';
import { Touchable } from './Touchable';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface LabelledFieldProps {
  label: string;
  /** An ErrorCode. Any other text, such as a default message from zod, is shown as "required". */
  errorCode?: string;
  hint?: string;
}

export function LabelledField({
  label,
  errorCode,
  hint,
  children,
}: LabelledFieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const errorText = errorCode === undefined ? undefined : translateErrorCode(t, errorCode, t('errors.required'));
  useAnnouncement(errorText);
  return (
    <Column gap="xs">
      <AppText variant="overline" aria-hidden>
        {label}
      </AppText>
      {children}
      {errorCode !== undefined && (
        <AppText role="alert" variant="detail" color={COLOR.error}>
          {errorText}
        </AppText>
      )}
      {errorCode === undefined && hint !== undefined && <AppText variant="detail">{hint}</AppText>}
    </Column>
  );
}

type InputProps = TextInputProps & { icon?: IconName; trailing?: ReactNode; isInvalid?: boolean; ref?: Ref<TextInput> };

function Input({ icon, trailing, isInvalid, secureTextEntry, ...input }: InputProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        Boolean(secureTextEntry || trailing) && styles.boxWithButton,
      ]}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={COLOR.secondaryText}
        keyboardAppearance="dark"
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      {trailing}
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hide' : 'common.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Row>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  return (
    <Input
      icon="search"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={60}
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: FormFieldProps<Values, Output> & Omit<LabelledFieldProps, 'errorCode'> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledField label={label} hint={hint} errorCode={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={value ?? ''}
        onChangeText={onChange}
        {...input}
      />
    </LabelledField>
  );
}

interface ValueFieldProps extends LabelledFieldProps {
  text: string | undefined;
  icon: IconName;
  /** Opens a picker. Without it the field is read-only. */
  onPress?: () => void;
}

/** Shows a value that is not typed. */
export function ValueField({ text, icon, onPress, ...field }: ValueFieldProps): ReactNode {
  const { t } = useTranslation();
  const box = (
    <Row justify="space-between" style={[styles.box, field.errorCode !== undefined && styles.invalid]}>
      <AppText color={text ? COLOR.text : COLOR.secondaryText}>{text ?? t('common.choose')}</AppText>
      <Icon name={icon} color={onPress ? COLOR.secondaryText : COLOR.accent} />
    </Row>
  );
  return (
    <LabelledField {...field}>
      {onPress ? (
        <Touchable aria-label={`${field.label}: ${text ?? t('common.choose')}`} onPress={onPress}>
          {box}
        </Touchable>
      ) : (
        box
      )}
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLOR.raised,
    borderColor: COLOR.border,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  boxWithButton: { paddingRight: 0 },
  focused: { borderColor: COLOR.accent },
  invalid: { borderColor: COLOR.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: COLOR.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
