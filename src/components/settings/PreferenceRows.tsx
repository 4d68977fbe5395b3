import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../domain/formatting';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { useTheme } from '../../store/ThemeProvider';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectRow } from './SelectRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appearance, saveAppearance } = useTheme();
  const { profile, updateProfile, saveError } = useProfileUpdate();
  const { runAction, error } = useAsyncAction(() => t('common.saveFailed'));

  const weekStartControl = (
    <SegmentedControl
      isCompact
      label={t('settings.weekStart')}
      options={[
        { value: 'mon', label: formatWeekday(1, 'shortWeekday') },
        { value: 'sun', label: formatWeekday(7, 'shortWeekday') }
      ]}
      value={profile.weekStart}
      onChange={(weekStart) => updateProfile({ weekStart })}
    />
  );
  const timeFormatControl = (
    <SegmentedControl
      isCompact
      label={t('settings.timeFormat')}
      options={[
        { value: true, label: t('settings.hours24') },
        { value: false, label: t('settings.hours12') }
      ]}
      value={profile.use24h}
      onChange={(use24h) => updateProfile({ use24h })}
    />
  );

  return (
    <Section title={t('settings.preferences')}>
      <Notice message={saveError ?? error} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon='calendar' hue='blue' />}
          title={t('settings.weekStart')}
          trailing={weekStartControl}
        />
        <ListRow
          leading={<IconTile icon='clock' hue='teal' />}
          title={t('settings.timeFormat')}
          trailing={timeFormatControl}
        />
        <SelectRow
          leading={<IconTile icon='sunMoon' hue='indigo' />}
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`)
          }))}
          value={appearance}
          onChange={(mode) => runAction(() => saveAppearance(mode))}
        />
        <ListRow
          leading={<IconTile icon='award' hue='purple' />}
          title={t('grades.rules.title')}
          hasChevron
          onPress={() => navigation.navigate('GradingRules')}
        />
      </RowGroup>
    </Section>
  );
}
