import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { listWeekdays } from '../../domain/dates';
import { formatWeekday } from '../../domain/formatting';
import { useDisplayPreferences } from '../../store/PlannerProvider';
import { useTextScale } from '../../store/TextScaleProvider';
import { useTheme } from '../../store/ThemeProvider';
import { minHeights, radii } from '../../theme/tokens';
import { Field } from '../form/Field';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const MIN_DAY_WIDTH = 34;

type Props = { value: number; onChange: (weekday: number) => void };

export function WeekdayField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { weekStart } = useDisplayPreferences();
  const flexBasis = MIN_DAY_WIDTH * useTextScale();
  const label = t('timetable.fields.day');
  return (
    <Field label={label}>
      <Row role='radiogroup' aria-label={label} gap='xs' wrap>
        {listWeekdays(weekStart).map((weekday) => {
          const isChecked = weekday === value;
          return (
            <Touchable
              key={weekday}
              role='radio'
              aria-label={formatWeekday(weekday)}
              aria-checked={isChecked}
              onPress={() => onChange(weekday)}
              style={[
                styles.day,
                { flexBasis, backgroundColor: isChecked ? colors.accentFill : colors.muted }
              ]}
            >
              <Typography
                variant='label'
                color={isChecked ? colors.onAccentFill : colors.foreground}
              >
                {formatWeekday(weekday, 'shortWeekday')}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minHeight: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile
  }
});
