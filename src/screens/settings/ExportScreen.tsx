import { useTranslation } from 'react-i18next';
import { ScreenBody } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { RowGroup } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Typography } from '../../components/ui/Typography';
import { buildCalendar } from '../../domain/calendarExport';
import { buildRecordsJson, buildResultsCsv } from '../../domain/dataExport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAllRecords, useCurrentSemester, useProfile } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';

export function ExportScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const records = useAllRecords();
  const profile = useProfile();
  const currentSemester = useCurrentSemester();
  const { runAction, error } = useAsyncAction(() => t('settings.export.failed'));

  function shareFile(name: string, mimeType: string, content: string) {
    return runAction(() => files.shareFile({ name, mimeType, content }));
  }

  return (
    <StackLayout title={t('settings.export.title')}>
      <ScreenBody>
        <Notice message={error} />
        <RowGroup>
          {currentSemester && (
            <ListRow
              leading={<IconTile icon='calendarDays' hue='blue' />}
              title={t('settings.export.calendar.title')}
              subtitle={t('settings.export.calendar.subtitle', { name: currentSemester.name })}
              trailing={<Icon name='share' />}
              onPress={() =>
                shareFile(
                  'lusoma-timetable.ics',
                  'text/calendar',
                  buildCalendar(records, currentSemester)
                )
              }
            />
          )}
          <ListRow
            leading={<IconTile icon='table' hue='green' />}
            {...t('settings.export.results', { returnObjects: true })}
            trailing={<Icon name='share' />}
            onPress={() =>
              shareFile(
                'lusoma-results.csv',
                'text/csv',
                buildResultsCsv(records, profile.gradeScale)
              )
            }
          />
          <ListRow
            leading={<IconTile icon='braces' hue='purple' />}
            {...t('settings.export.records', { returnObjects: true })}
            trailing={<Icon name='share' />}
            onPress={() =>
              shareFile('lusoma-records.json', 'application/json', buildRecordsJson(records))
            }
          />
        </RowGroup>
        <Typography variant='secondary' isMuted>
          {t('settings.export.note')}
        </Typography>
      </ScreenBody>
    </StackLayout>
  );
}
