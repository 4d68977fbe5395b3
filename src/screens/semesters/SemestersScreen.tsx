import { FlatList } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ScreenFooter, screenStyles } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Tag, TagGroup } from '../../components/ui/Tag';
import { Typography } from '../../components/ui/Typography';
import { formatDateRange } from '../../domain/formatting';
import { formatGpa } from '../../domain/grading';
import type { SemesterSummary } from '../../domain/transcript';
import { useTranscript } from '../../hooks/useTranscript';
import { useCurrentSemester } from '../../store/PlannerProvider';
import { useTheme } from '../../store/ThemeProvider';
import type { ScreenProps } from '../types';

export function SemestersScreen({ navigation }: ScreenProps<'Semesters'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentSemester = useCurrentSemester();
  const summaries = [...useTranscript().semesters].reverse();

  function renderSemester({ semester, gpa }: SemesterSummary) {
    const isCurrent = semester === currentSemester;
    return (
      <Card style={isCurrent && { borderColor: colors.accent }}>
        <ListRow
          leading={<IconTile icon='layers' hue={isCurrent ? 'blue' : 'slate'} />}
          title={semester.name}
          subtitle={formatDateRange(semester, 'medium')}
          trailing={
            <Typography variant='figure' isTabular>
              {formatGpa(gpa)}
            </Typography>
          }
          hasChevron
          onPress={() => navigation.navigate('SemesterEditor', { id: semester.id })}
        >
          <TagGroup>{isCurrent && <Tag tone='accent' label={t('semesters.current')} />}</TagGroup>
        </ListRow>
      </Card>
    );
  }

  return (
    <StackLayout title={t('semesters.title')}>
      <FlatList
        data={summaries}
        keyExtractor={({ semester }) => semester.id}
        renderItem={({ item }) => renderSemester(item)}
        ListEmptyComponent={NoSemesterState}
        contentContainerStyle={screenStyles.content}
      />
      {currentSemester && (
        <ScreenFooter>
          <Button
            icon='plus'
            label={t('semesters.add')}
            onPress={() => navigation.navigate('SemesterEditor', {})}
          />
        </ScreenFooter>
      )}
    </StackLayout>
  );
}
