import { useTranslation } from 'react-i18next';
import type { IconName } from '../../theme/icons';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Sheet, type SheetProps } from './Sheet';

export type Confirmation = {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
};

type Props = SheetProps & Confirmation & { icon?: IconName; cancelLabel?: string };

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  icon = 'trash',
  cancelLabel
}: Props) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <EmptyState icon={icon} hue='red' title={title} message={message}>
        <Button variant='danger' label={confirmLabel} onPress={handleConfirm} />
        <Button variant='outline' label={cancelLabel ?? t('common.keepIt')} onPress={onClose} />
      </EmptyState>
    </Sheet>
  );
}
