import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../../hooks/useGuardedSave';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type Props = { guard: DiscardGuard; title?: string; message?: string };

export function DiscardSheet({ guard, title, message }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={guard.isAsking}
      onClose={guard.cancelDiscard}
      icon='undo'
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmDiscard}
    />
  );
}
