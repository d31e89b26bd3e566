import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { SourceResults } from '../../../search/sources/createSearchSources';
import { GROUP_SIZE } from '../resultRows';
import { useSearchActions } from '../useSearchActions';
import { HighlightedText } from './HighlightedText';

interface AppsRowProps {
  matches: SourceResults['apps'][];
  query: string;
}

export function AppsRow({ matches, query }: AppsRowProps): ReactElement {
  const { t } = useTranslation();
  const { openApp, showSheet } = useSearchActions();
  return (
    <View style={styles.row}>
      {matches.map(({ item: app }, index) => (
        <Touchable
          key={index}
          aria-label={
            app.isWorkProfile
              ? t('search.app.workLabel', { app: app.label })
              : app.label
          }
          accessibilityHint={t('search.app.actionsHint')}
          onPress={() => openApp(app.id, query)}
          onLongPress={() => showSheet({ type: 'appActions', app })}
          style={styles.tile}
        >
          <AppIcon app={app} size={48} />
          <AppText
            variant="small"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            <HighlightedText text={app.label} query={query} />
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 2 },
  tile: {
    width: `${100 / GROUP_SIZE}%`,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingTop: 14,
    paddingBottom: 10,
  },
  label: { maxWidth: '100%', letterSpacing: -0.3 },
});
