import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { parseWebUrl } from '../../utils/parseWebUrl';

interface BrowserToolbarProps {
  url: string;
  /** Omitted when there is no previous page. */
  onBack?: () => void;
  /** Omitted when there is nothing to reload. */
  onReload?: () => void;
  onClose: () => void;
}

export function BrowserToolbar({
  url,
  onBack,
  onReload,
  onClose,
}: BrowserToolbarProps): ReactElement {
  const { t } = useTranslation();
  const webUrl = parseWebUrl(url);
  const isUnencrypted = webUrl?.href.startsWith('http:');
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="x"
        label={t('browser.close')}
        color="onSurface"
        onPress={onClose}
      />
      <View accessible style={styles.address}>
        {webUrl && (
          // The end of a host name identifies the site, so the start is truncated.
          <AppText
            variant="bodyStrong"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={1.4}
          >
            {webUrl.host}
          </AppText>
        )}
        <View style={styles.status}>
          <Icon name="venetian-mask" size={15} color="private" />
          <AppText
            variant="captionStrong"
            color="private"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {t(isUnencrypted ? 'browser.notSecure' : 'browser.private')}
          </AppText>
        </View>
      </View>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('browser.back')}
          color="onSurface"
          onPress={onBack}
        />
      )}
      {onReload && (
        <IconButton
          icon="rotate-cw"
          label={t('browser.reload')}
          color="onSurface"
          iconSize={20}
          onPress={onReload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  address: { flex: 1, paddingHorizontal: 4, paddingVertical: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
