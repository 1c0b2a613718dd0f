import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useAppModel } from '../../contexts/AppModelContext';
import { useExternalActions } from '../../hooks/useExternalActions';
import { runInBackground } from '../../lib/async';
import { Banner } from '../Banner';

function PermissionBanner({ canRequest }: { canRequest: boolean }) {
  const { t } = useTranslation();
  const { notificationPermission } = useAppModel();
  const { openSystemSettings } = useExternalActions();
  const requestPermission = () =>
    runInBackground('Requesting the notification permission', notificationPermission.requestPermission());
  return (
    <Banner
      icon="notifications-off"
      tone="orange"
      title={t('reminder.off.title')}
      message={t('reminder.off.message')}
      action={
        canRequest
          ? { label: t('reminder.off.allow'), onPress: requestPermission }
          : { label: t('common.openSettings'), onPress: openSystemSettings }
      }
    />
  );
}

/** Says why the listed reminders will not be delivered. It renders nothing when they will. */
export function ReminderStatusBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { planner, notificationPermission } = useAppModel();
  const permissionStatus = useStore(notificationPermission.store);
  const hasSchedulingFailed = useStore(planner.hasSchedulingFailed);

  if (permissionStatus === 'granted' && !hasSchedulingFailed) return null;
  return (
    <View style={style}>
      {permissionStatus === 'granted' ? (
        <Banner
          icon="warning"
          tone="danger"
          title={t('reminder.failed.title')}
          message={t('reminder.failed.message')}
          action={{ label: t('common.retry'), onPress: () => void planner.reconcileReminders() }}
        />
      ) : (
        <PermissionBanner canRequest={permissionStatus === 'undetermined'} />
      )}
    </View>
  );
}
