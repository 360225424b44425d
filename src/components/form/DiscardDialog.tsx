import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';

export function DiscardDialog(props: { onConfirm: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      destructive
    />
  );
}
