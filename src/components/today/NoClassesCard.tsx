import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import type { Semester } from '../../domain/records';
import { useCurrentClasses } from '../../store/PlannerProvider';
import { describePhase } from '../semesters/describePhase';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

type Props = { semester: Semester; today: IsoDate };

export function NoClassesCard({ semester, today }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTimetable = useCurrentClasses().length > 0;
  const hasEnded = today > semester.endDate;
  const message =
    describePhase(semester, today) ??
    t(hasTimetable ? 'today.empty.freeDay' : 'today.empty.noTimetable');

  return (
    <Card isPadded>
      <EmptyState icon='sun' hue='amber' title={t('today.empty.title')} message={message}>
        <Button
          icon='plus'
          label={t('timetable.addClass')}
          onPress={() => navigation.navigate('ClassEditor', {})}
        />
        {!hasTimetable && !hasEnded && (
          <Button
            variant='outline'
            icon='scanLine'
            label={t('today.empty.scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        )}
        {hasEnded && (
          <Button
            variant='outline'
            icon='layers'
            label={t('today.empty.changeSemester')}
            onPress={() => navigation.navigate('Semesters')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
