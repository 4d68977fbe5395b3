import { StyleSheet } from 'react-native';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Row } from '../components/ui/Flex';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { Typography } from '../components/ui/Typography';
import { useTheme } from '../store/ThemeProvider';
import type { IconName } from '../theme/icons';
import { spacing } from '../theme/tokens';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'sun',
  Timetable: 'calendarDays',
  Grades: 'graduationCap',
  Exams: 'filePen',
  Assistant: 'sparkles'
};

/** Unlike the default bar, this one grows with the font scale. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      role='tablist'
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.outline,
          paddingBottom: insets.bottom
        }
      ]}
    >
      {state.routeNames.map((routeName, index) => {
        const name = routeName as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.foregroundMuted;
        return (
          <Touchable
            key={name}
            role='tab'
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={23} color={color} />
            <Typography variant={isSelected ? 'captionStrong' : 'caption'} color={color} isFitted>
              {t(`common.tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs
  }
});
