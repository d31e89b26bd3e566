import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Note } from '../../components/Note';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { CARD_RADIUS } from '../../theme/theme';
import { parseWebUrl } from '../../utils/parseWebUrl';

/** Non-ASCII or Punycode: either can imitate another domain. */
const UNUSUAL_HOST = /[^!-~]|(^|\.)xn--/;

interface ScanResultSheetProps {
  text: string;
  onSearch: (text: string) => void;
  onClose: () => void;
}

export function ScanResultSheet({
  text,
  onSearch,
  onClose,
}: ScanResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { intents } = useServices();
  const copyText = useCopyText();
  const showToast = useToast();
  const url = parseWebUrl(text);

  const openUrl = (href: string): void => {
    intents
      .openWebUrl(href)
      .then(onClose, () => showToast(t('common.noAppAvailable')));
  };

  return (
    <BottomSheet
      title={t(url ? 'scanner.result.link' : 'scanner.result.text')}
      illustration={
        <IconTile icon={url ? 'link' : 'qr-code'} tone="primary" size={64} />
      }
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {url && (
            <Button
              label={t('common.open')}
              icon="external-link"
              onPress={() => openUrl(url.href)}
              style={styles.open}
            />
          )}
          <Button
            label={t('common.copy')}
            icon="copy"
            variant={url ? 'neutral' : 'primary'}
            onPress={() => copyText(text)}
            style={styles.action}
          />
          <Button
            label={t('scanner.result.search')}
            icon="search"
            variant="neutral"
            onPress={() => onSearch(text)}
            style={styles.action}
          />
        </View>
      }
    >
      {url && UNUSUAL_HOST.test(url.host) && (
        <Note
          tone="warning"
          icon="triangle-alert"
          message={t('scanner.result.unusualHost')}
        />
      )}
      <View style={[styles.content, { backgroundColor: colors.background }]}>
        {/* Never truncated: the end of a host is the part that identifies it. */}
        {url && <AppText variant="header">{url.host}</AppText>}
        <AppText
          selectable
          variant={url ? 'caption' : 'body'}
          color={url ? 'onSurfaceVariant' : 'onSurface'}
        >
          {text}
        </AppText>
      </View>
      {url?.href.startsWith('http:') && (
        <Note
          tone="warning"
          icon="lock-open"
          message={t('scanner.result.insecure')}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, padding: 16, borderRadius: CARD_RADIUS },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // The three share a row only when the sheet is wide.
  open: { flexGrow: 1, flexBasis: 280 },
  action: { flexGrow: 1, minWidth: 140 },
});
