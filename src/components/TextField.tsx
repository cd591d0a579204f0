import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints } from '@/domain/text';

import { FieldError } from './FieldError';
import { Text } from './Text';
import {
  createStyleHook,
  getFontStyle,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useAppTheme,
} from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  error: string | null;
  /** Is shown while there is no error. */
  helpText?: string | null;
  /** Shows a counter. The text is never cut, because that would break Korean composition. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  helpText = null,
  lengthLimit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <TextInput
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== null && styles.invalid]}
      />
      <View style={styles.footer}>
        {error !== null && <FieldError text={error} />}
        {error === null && helpText !== null && (
          <Text variant="caption" color="textSecondary">
            {helpText}
          </Text>
        )}
        {lengthLimit !== undefined && (
          <Text variant="caption" color="textSecondary" hasTabularDigits style={styles.counter}>
            {`${countCodePoints(inputProps.value)}/${lengthLimit}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale, isLargeText }) => ({
  input: {
    fontFamily: getFontStyle('subheading', fontScale).fontFamily,
    fontSize: getFontStyle('subheading', fontScale).fontSize,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 18,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  footer: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: 6,
  },
  counter: { flexShrink: 0, marginLeft: 'auto' },
}));
