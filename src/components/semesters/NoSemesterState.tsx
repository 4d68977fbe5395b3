import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

export function NoSemesterState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded>
      <EmptyState
        icon='layers'
        hue='blue'
        title={t('semesters.empty.title')}
        message={t('semesters.empty.message')}
      >
        <Button
          icon='plus'
          label={t('semesters.add')}
          onPress={() => navigation.navigate('SemesterEditor', {})}
        />
      </EmptyState>
    </Card>
  );
}
