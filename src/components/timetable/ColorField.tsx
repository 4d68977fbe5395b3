import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { useTheme } from '../../store/ThemeProvider';
import { fixedColors, getSolidColor, HUE_NAMES } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Field } from '../form/Field';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export const ColorField = memo(function ColorField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, setValue } = useFormField<string>('color');
  const label = t('timetable.fields.color');
  return (
    <Field label={label}>
      <Row role='radiogroup' aria-label={label} wrap>
        {HUE_NAMES.map((name) => {
          const color = getSolidColor(name);
          const isChecked = color === value;
          return (
            <Touchable
              key={name}
              role='radio'
              aria-label={t(`timetable.colors.${name}`)}
              aria-checked={isChecked}
              onPress={() => setValue(color)}
              style={styles.cell}
            >
              <View style={[styles.ring, { borderColor: isChecked ? color : colors.background }]}>
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {isChecked && <Icon name='check' color={fixedColors.white} />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
});

const styles = StyleSheet.create({
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: spacing.xxs },
  ring: { padding: spacing.xxs, borderWidth: 2, borderRadius: radii.pill },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill
  }
});
