import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ScreenScrollView } from './Screen';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. Both answers call `onClose`. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScreenScrollView>
        <AppText variant="reading" color="textSecondary">
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant="secondary"
          color="danger"
          icon="trash-outline"
          onPress={handleConfirm}
        />
        <Button label={t('common.cancel')} variant="text" color="textSecondary" onPress={onClose} />
      </ScreenScrollView>
    </Sheet>
  );
}
