import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { SheetIllustration } from '../../components/scan/SheetIllustration';
import { NoSemesterState } from '../../components/semesters/NoSemesterState';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOffline } from '../../hooks/useSyncState';
import type { PhotoSource } from '../../services/types';
import { useCurrentSemester } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import type { ScreenProps } from '../types';

const TIPS = [
  { name: 'light', icon: 'sun', hue: 'amber' },
  { name: 'framing', icon: 'crop', hue: 'blue' },
  { name: 'privacy', icon: 'shieldCheck', hue: 'green' }
] as const;

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { photoPicker, system } = useServices();
  const currentSemester = useCurrentSemester();
  const isOffline = useIsOffline();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { runAction, error } = useAsyncAction(() => t('scan.failed'));
  const isDisabled = isOffline || !currentSemester;

  function pickPhoto(source: PhotoSource) {
    return runAction(async () => {
      const photo = await photoPicker.pickPhoto(source);
      setIsCameraDenied(photo === 'denied');
      if (photo === 'denied' || photo === 'cancelled') return;
      navigation.setParams({ hasFailed: false });
      navigation.navigate('ScanCrop', { photo });
    });
  }

  return (
    <StackLayout title={t('scan.title')}>
      <ScreenBody>
        {isOffline ? (
          <Notice tone='caution' icon='wifiOff' message={t('scan.offline')} />
        ) : (
          <Notice message={route.params?.hasFailed ? t('scan.failed') : error} />
        )}
        {isCameraDenied && (
          <Notice
            tone='caution'
            icon='camera'
            message={t('scan.cameraDenied')}
            action={{ label: t('common.openSettings'), onPress: system.openSettings }}
          />
        )}
        {currentSemester ? <SheetIllustration /> : <NoSemesterState />}
        <RowGroup>
          {TIPS.map(({ name, icon, hue }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} hue={hue} />}
              {...t(`scan.tips.${name}`, { returnObjects: true })}
            />
          ))}
        </RowGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon='camera'
          label={t('scan.takePhoto')}
          disabled={isDisabled}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          variant='outline'
          icon='image'
          label={t('scan.chooseFromGallery')}
          disabled={isDisabled}
          onPress={() => pickPhoto('gallery')}
        />
      </ScreenFooter>
    </StackLayout>
  );
}
