import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

type Props = { isPast: boolean };

export function NoExamsCard({ isPast }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded>
      <EmptyState
        icon='calendarCheck'
        hue='green'
        {...t(isPast ? 'exams.emptyPast' : 'exams.emptyUpcoming', { returnObjects: true })}
      >
        <Button
          icon='plus'
          label={t('exams.editor.exam.add')}
          onPress={() => navigation.navigate('ExamEditor', { entity: 'exam' })}
        />
        <Button
          variant='outline'
          icon='flag'
          label={t('exams.editor.deadline.add')}
          onPress={() => navigation.navigate('ExamEditor', { entity: 'deadline' })}
        />
      </EmptyState>
    </Card>
  );
}
