import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';

const ERROR_ICONS = {
  offline: 'wifi-off',
  unreachable: 'unplug',
  insecure: 'shield-alert',
  crashed: 'triangle-alert',
  unsupported: 'link-2-off',
  sessionFailed: 'triangle-alert',
} satisfies Record<string, IconName>;

export type BrowserErrorKind = Exclude<keyof typeof ERROR_ICONS, 'offline'>;

interface BrowserErrorProps {
  kind: BrowserErrorKind;
  /** Omitted when a retry cannot help. */
  onRetry?: () => void;
  onClose: () => void;
}

/** Covers the web view, which stays mounted to keep its history. */
export function BrowserError({
  kind,
  onRetry,
  onClose,
}: BrowserErrorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const cause = kind === 'unreachable' && !isOnline ? 'offline' : kind;
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <EmptyState
        icon={ERROR_ICONS[cause]}
        tone="private"
        title={t(`browser.errors.${cause}.title`)}
        message={t(`browser.errors.${cause}.message`)}
      >
        {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
        <Button label={t('common.close')} variant="neutral" onPress={onClose} />
      </EmptyState>
    </View>
  );
}
