import { useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from './Screen';
import { StackLayout } from './StackLayout';

type Props<T> = {
  /** Undefined for a new record. */
  id: string | undefined;
  records: T[];
  children: (record: T | undefined) => ReactNode;
};

/** Finds an editor's record once, so that a sync or a delete does not replace the open form. */
export function RecordLoader<T extends { id: string }>({ id, records, children }: Props<T>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [record] = useState(() => records.find((candidate) => candidate.id === id));
  if (record || id === undefined) return children(record);

  return (
    <StackLayout>
      <ScreenBody isCentered>
        <EmptyState
          icon='calendarX'
          hue='slate'
          title={t('common.missing.title')}
          message={t('common.missing.message')}
        >
          <Button
            variant='outline'
            label={t('common.missing.action')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScreenBody>
    </StackLayout>
  );
}
