import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from '../../domain/forms/fields';
import type { NumberRange } from '../../domain/forms/resultForm';
import { useFormField } from '../../hooks/useFormField';
import { clamp } from '../../lib/math';
import { useTheme } from '../../store/ThemeProvider';
import { fontFamilies } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';
import { Field } from './Field';

type Props = { name: string; label: string; range: NumberRange };

/** A number that can be typed or stepped. */
export function StepperField({ name, label, range: { min, max, step } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, error, setValue } = useFormField<string>(name);

  function stepValue(direction: 1 | -1) {
    const stepCount = Math.round((parseDecimal(value) ?? 0) / step) + direction;
    setValue(String(clamp(stepCount * step, min, max)));
  }

  return (
    <Field label={label} error={error}>
      <TextBox
        aria-label={label}
        inputMode='decimal'
        returnKeyType='done'
        selectTextOnFocus
        value={value}
        onChangeText={setValue}
        hasError={error !== undefined}
        leading={
          <IconButton
            icon='minus'
            color={colors.accent}
            label={t('common.decrease')}
            onPress={() => stepValue(-1)}
          />
        }
        trailing={
          <IconButton
            icon='plus'
            color={colors.accent}
            label={t('common.increase')}
            onPress={() => stepValue(1)}
          />
        }
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center', fontFamily: fontFamilies.bold }
});
