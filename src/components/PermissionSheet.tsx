import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../hooks/useHasPermission';
import { useServices } from '../hooks/useRuntime';
import { useAppDispatch } from '../hooks/useStore';
import { useToast } from '../hooks/useToast';
import { refreshDeviceState } from '../store/deviceSync';
import type { IconName } from '../types/icon';
import type { PermissionId } from '../types/permission';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FactList, type Fact } from './FactList';
import { IconTile } from './IconTile';
import { Note } from './Note';
import { SheetMessage } from './SheetMessage';

const PERMISSION_ICONS: Record<PermissionId, IconName> = {
  accessibility: 'accessibility',
  allFiles: 'folder-lock',
  camera: 'camera',
  contacts: 'users-round',
  doNotDisturb: 'moon',
  exactAlarms: 'alarm-clock',
  microphone: 'mic',
  notificationListener: 'disc-3',
  notifications: 'bell-ring',
  usageAccess: 'history',
  writeSettings: 'sliders-horizontal',
};

/** Android locks these switches for an app that was installed from a file. */
const RESTRICTED_PERMISSIONS: PermissionId[] = [
  'accessibility',
  'notificationListener',
  'usageAccess',
];

interface PermissionSheetProps {
  permission: PermissionId;
  /** Adds the explanation of screen capture, whose consent comes on each tap. */
  includesScreenCapture?: boolean;
  /** Runs on Cancel, and once the permission is granted. */
  onClose: () => void;
}

export function PermissionSheet({
  permission,
  includesScreenCapture = false,
  onClose,
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, permissions } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isGranted = useHasPermission(permission);
  const [isBlocked, setIsBlocked] = useState(false);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const canShowDialog = permissions.hasRequestDialog(permission) && !isBlocked;
  const isRestricted =
    device.hasRestrictedSettings && RESTRICTED_PERMISSIONS.includes(permission);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isGranted) {
      closeSheet();
    }
  }, [isGranted]);

  const showFailure = (): void => showToast(t('permissions.unavailable'));
  const showDialog = async (): Promise<void> => {
    const result = await permissions.showRequestDialog(permission);
    setIsBlocked(result === 'blocked');
    await dispatch(refreshDeviceState());
  };
  const openSettings = async (): Promise<void> => {
    await permissions.openSystemSettings(permission);
    setHasOpenedSettings(true);
  };

  const facts: Fact[] = [
    { icon: 'pointer', text: t(`permissions.${permission}.use`) },
    { icon: 'eye-off', text: t(`permissions.${permission}.limit`) },
    includesScreenCapture
      ? { icon: 'screen-share', text: t('permissions.screenCapture') }
      : { icon: 'toggle-left', text: t('permissions.revocable') },
  ];

  return (
    <BottomSheet
      title={t(`permissions.${permission}.title`)}
      illustration={
        <IconTile
          icon={PERMISSION_ICONS[permission]}
          tone="primary"
          size={64}
        />
      }
      onClose={onClose}
      footer={
        <>
          {canShowDialog && (
            <Button
              label={t('permissions.allow')}
              onPress={() => showDialog().catch(showFailure)}
            />
          )}
          <Button
            label={t('permissions.openSettings')}
            variant={canShowDialog ? 'neutral' : 'primary'}
            onPress={() => openSettings().catch(showFailure)}
          />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <SheetMessage>{t(`permissions.${permission}.reason`)}</SheetMessage>
      {isBlocked && <Note tone="warning" message={t('permissions.blocked')} />}
      {hasOpenedSettings && !isBlocked && !isRestricted && (
        <Note tone="warning" message={t('permissions.stillOff')} />
      )}
      {isRestricted && (
        <Note
          tone={hasOpenedSettings ? 'warning' : 'neutral'}
          message={t('permissions.restricted')}
        >
          <Button
            label={t('permissions.openAppInfo')}
            variant="tonal"
            isCompact
            onPress={() => permissions.openAppInfo().catch(showFailure)}
          />
        </Note>
      )}
      <FactList facts={facts} />
    </BottomSheet>
  );
}
