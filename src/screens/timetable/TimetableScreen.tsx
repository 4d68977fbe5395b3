import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TabLayout } from '../../components/layout/TabLayout';
import { TimetableView } from '../../components/timetable/TimetableView';
import { Chip } from '../../components/ui/Chip';
import { useCurrentSemester } from '../../store/PlannerProvider';
import type { ScreenProps } from '../types';

export function TimetableScreen({ route }: Pick<ScreenProps<'Timetable'>, 'route'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentSemester = useCurrentSemester();
  return (
    <TabLayout
      title={t('common.tabs.Timetable')}
      subtitle={currentSemester?.name ?? t('semesters.empty.title')}
      action={
        <Chip icon='scanLine' label={t('scan.open')} onPress={() => navigation.navigate('Scan')} />
      }
    >
      <TimetableView focus={route.params?.focus} />
    </TabLayout>
  );
}
