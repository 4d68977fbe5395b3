import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TabLayout } from '../../components/layout/TabLayout';
import { DayOverview } from '../../components/today/DayOverview';
import { IconButton } from '../../components/ui/IconButton';
import { formatDate, joinDetails } from '../../domain/formatting';
import { getWeekNumber } from '../../domain/semesters';
import { useToday } from '../../hooks/useClock';
import { useCurrentSemester, useProfile } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const currentSemester = useCurrentSemester();
  const profile = useProfile();
  const today = useToday();
  const weekNumber = currentSemester && getWeekNumber(currentSemester, today, profile.weekStart);

  return (
    <TabLayout
      title={t('common.tabs.Today')}
      subtitle={joinDetails(
        formatDate(today, 'long'),
        weekNumber !== null && t('today.week', { weekNumber })
      )}
      action={
        <IconButton
          icon='settings'
          label={t('settings.title')}
          color={colors.foreground}
          fill={colors.muted}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <DayOverview today={today} />
    </TabLayout>
  );
}
