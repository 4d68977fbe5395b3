import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../store/ThemeProvider';
import { radii } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';

export const CODE_LENGTH = 6;

type Props = { value: string; hasError: boolean; onChange: (digits: string) => void };

/** One invisible input lies over the boxes, so that paste and autofill work. */
export function CodeInput({ value, hasError, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const idleColor = hasError ? colors.danger : colors.outline;
  return (
    <View>
      <Row aria-hidden gap='sm' align='stretch'>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Column
            key={index}
            fill
            justify='center'
            style={[
              styles.box,
              {
                backgroundColor: colors.card,
                borderColor: index === value.length ? colors.accent : idleColor
              }
            ]}
          >
            <Typography variant='title' isCentered isTabular>
              {value[index]}
            </Typography>
          </Column>
        ))}
      </Row>
      <TextInput
        aria-label={t('signIn.code.label')}
        autoFocus
        caretHidden
        inputMode='numeric'
        autoComplete='one-time-code'
        returnKeyType='done'
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 60, borderWidth: 1.5, borderRadius: radii.card },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: 'transparent' }
});
