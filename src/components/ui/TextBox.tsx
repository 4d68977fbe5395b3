import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { IconName } from '../../theme/icons';
import { spacing, textVariants } from '../../theme/tokens';
import { InputFrame } from './InputFrame';

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  icon?: IconName;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextBox({ icon, hasError, leading, trailing, style, ...inputProps }: TextBoxProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        autoComplete='off'
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.foreground }, style]}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input has no outline of its own.
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0
  }
});
