import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../components/PermissionSheet';
import { RowLink } from '../../components/RowLink';
import { SwitchRow } from '../../components/SwitchRow';
import { useHasPermission } from '../../hooks/useHasPermission';
import { RowNote } from './RowNote';
import { useDraftField } from './useDraft';
import { formatSize, getTwoRowSize } from './widgetSizes';

export function RecentAppsRow(): ReactElement {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useDraftField('showRecentApps');
  const [size, setSize] = useDraftField('size');
  const hasUsageAccess = useHasPermission('usageAccess');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const twoRowSize = getTwoRowSize(size);

  return (
    <>
      <SwitchRow
        icon="history"
        title={t('editor.recentApps.title')}
        subtitle={t(
          hasUsageAccess
            ? 'editor.recentApps.deviceWide'
            : 'editor.recentApps.throughPerch',
        )}
        isOn={isOn}
        onChange={setIsOn}
      />
      {isOn && !hasUsageAccess && (
        <RowLink
          label={t('editor.recentApps.usageAccess')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isOn && size !== twoRowSize && (
        <RowNote
          tone="warning"
          message={t('editor.recentApps.sizeNote')}
          action={{
            label: t('editor.recentApps.useSize', {
              size: formatSize(twoRowSize),
            }),
            onPress: () => setSize(twoRowSize),
          }}
        />
      )}
      {isSheetOpen && (
        <PermissionSheet
          permission="usageAccess"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
