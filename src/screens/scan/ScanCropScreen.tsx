import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { StackLayout } from '../../components/layout/StackLayout';
import { CropArea } from '../../components/scan/CropArea';
import { Button } from '../../components/ui/Button';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { Column } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingState } from '../../components/ui/LoadingState';
import { Typography } from '../../components/ui/Typography';
import { FULL_CROP, getRotatedSize, rotateCrop, toPixelRect } from '../../domain/crop';
import { proposeClasses } from '../../domain/scanReview';
import { useTimetableScan } from '../../hooks/useTimetableScan';
import { useCurrentClasses, useCurrentSemester } from '../../store/PlannerProvider';
import { useServices } from '../../store/ServicesContext';
import { useTheme } from '../../store/ThemeProvider';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../types';

export function ScanCropScreen({ navigation, route }: ScreenProps<'ScanCrop'>) {
  const { photo } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { createId } = useServices();
  const currentSemester = useCurrentSemester();
  const currentClasses = useCurrentClasses();
  const { stage, scanPhoto, cancelScan } = useTimetableScan(photo);
  const [box, setBox] = useState(FULL_CROP);
  const [rotationDegrees, setRotationDegrees] = useState(0);

  function rotatePhoto() {
    setRotationDegrees((rotationDegrees + 90) % 360);
    setBox(rotateCrop(box));
  }

  async function readTimetable() {
    const crop = toPixelRect(box, getRotatedSize(photo, rotationDegrees));
    const entries = await scanPhoto({ rotationDegrees, crop });
    if (entries === 'cancelled') return;
    if (entries === 'failed' || !currentSemester)
      return navigation.popTo('Scan', { hasFailed: true });
    const proposals = proposeClasses(entries, currentClasses, currentSemester.id, createId);
    navigation.replace('ScanReview', { proposals });
  }

  if (stage !== 'idle') {
    return (
      <StackLayout title={t('scan.title')}>
        <ScreenBody isCentered>
          <LoadingState title={t(`scan.progress.${stage}`)} message={t('scan.progress.message')} />
        </ScreenBody>
        <ScreenFooter>
          <Button variant='outline' label={t('common.cancel')} onPress={cancelScan} />
        </ScreenFooter>
      </StackLayout>
    );
  }

  return (
    <StackLayout
      title={t('scan.crop.title')}
      action={
        <IconButton
          icon='rotateCw'
          color={colors.foreground}
          label={t('scan.crop.rotate')}
          onPress={rotatePhoto}
        />
      }
    >
      <Column fill style={styles.stage}>
        <CropArea photo={photo} rotationDegrees={rotationDegrees} box={box} setBox={setBox} />
        <Typography variant='secondary' color={fixedColors.white} isCentered style={styles.hint}>
          {t('scan.crop.hint')}
        </Typography>
      </Column>
      <ScreenFooter>
        <ButtonPair
          secondary={{ label: t('scan.crop.retake'), onPress: navigation.goBack }}
          primary={{ label: t('scan.crop.submit'), onPress: readTimetable }}
        />
      </ScreenFooter>
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: fixedColors.ink },
  hint: { flexShrink: 0, padding: spacing.lg }
});
