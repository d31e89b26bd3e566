import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PermissionSheet } from '../../components/PermissionSheet';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsGranted } from '../../store/selectors';
import { CARD_RADIUS } from '../../theme/theme';
import type { PermissionId } from '../../types/permission';

/** In order of importance; only the first missing one is offered. */
const TIMER_PERMISSIONS = ['notifications', 'exactAlarms'] as const;

export function PermissionOffer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const missingPermission = useAppSelector(state =>
    TIMER_PERMISSIONS.find(id => selectIsGranted(state, id) === false),
  );
  const [sheetPermission, setSheetPermission] = useState<PermissionId>();
  return (
    <>
      {missingPermission && (
        <View
          style={[styles.offer, { backgroundColor: colors.warningContainer }]}
        >
          <Icon name="bell-ring" size={18} color="warning" />
          <AppText
            variant="caption"
            color="warning"
            maxFontSizeMultiplier={1.3}
            style={styles.message}
          >
            {t(`timer.offers.${missingPermission}`)}
          </AppText>
          <Button
            label={t('permissions.allow')}
            aria-label={t(`permissions.${missingPermission}.title`)}
            isCompact
            onPress={() => setSheetPermission(missingPermission)}
          />
        </View>
      )}
      {sheetPermission && (
        <PermissionSheet
          permission={sheetPermission}
          onClose={() => setSheetPermission(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingStart: 14,
    borderRadius: CARD_RADIUS,
  },
  message: { flex: 1 },
});
