import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PermissionSheet } from '../../components/PermissionSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Touchable } from '../../components/Touchable';
import { useHasPermission } from '../../hooks/useHasPermission';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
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
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.link}>
          <AppText variant="label" color="primary">
            {t('editor.recentApps.usageAccess')}
          </AppText>
        </Touchable>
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

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingStart: 66,
    paddingEnd: 14,
    paddingBottom: 8,
  },
});
