import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../store/ServicesContext';
import { useAccount } from '../store/SessionProvider';

/** Opens the exam or deadline of a tapped reminder, and Today for any other reminder. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { replica } = useAccount();

  useEffect(
    () =>
      notifier.subscribeToTaps((id) => {
        const { exam, deadline } = replica.records.getValue();
        const isAssessment = [...exam, ...deadline].some((record) => record.id === id);
        if (isAssessment) navigation.navigate('ExamEditor', { id });
        else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigation, notifier, replica]
  );
}

/** Resumes a scan whose photo arrived after Android had closed the app to free memory. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { photoPicker } = useServices();

  useEffect(() => {
    void photoPicker.recoverPhoto().then((photo) => {
      if (!photo) return;
      navigation.navigate('Scan');
      navigation.navigate('ScanCrop', { photo });
    });
  }, [navigation, photoPicker]);
}
