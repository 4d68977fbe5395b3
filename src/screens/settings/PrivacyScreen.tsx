import { useTranslation } from 'react-i18next';
import { ScreenBody } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Typography } from '../../components/ui/Typography';

const TOPICS = [
  { name: 'noAds', icon: 'shieldCheck', hue: 'green' },
  { name: 'stored', icon: 'database', hue: 'blue' },
  { name: 'questions', icon: 'sparkles', hue: 'indigo' },
  { name: 'scans', icon: 'scanLine', hue: 'teal' },
  { name: 'neverKept', icon: 'eyeOff', hue: 'slate' },
  { name: 'deletion', icon: 'trash', hue: 'red' }
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('settings.privacy.title')}>
      <ScreenBody>
        {TOPICS.map(({ name, icon, hue }) => (
          <Card key={name} isPadded>
            <Row gap='md'>
              <IconTile icon={icon} hue={hue} />
              <Typography variant='rowTitle' role='heading'>
                {t(`settings.privacy.${name}.title`)}
              </Typography>
            </Row>
            <Typography isMuted>{t(`settings.privacy.${name}.text`)}</Typography>
          </Card>
        ))}
      </ScreenBody>
    </StackLayout>
  );
}
