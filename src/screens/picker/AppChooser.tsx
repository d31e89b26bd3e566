import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Note } from '../../components/Note';
import { SheetMessage } from '../../components/SheetMessage';
import { TextField } from '../../components/TextField';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { createSearchIndex } from '../../search/searchIndex';
import { AppOption } from './AppOption';
import type { SlotParameter } from './parameterRules';

interface AppChooserProps {
  selectedAppId: string | null;
  onSubmit: (parameter: SlotParameter) => void;
}

export function AppChooser({
  selectedAppId,
  onSubmit,
}: AppChooserProps): ReactElement {
  const { t } = useTranslation();
  const { status, apps, reload } = useInstalledApps();
  const [query, setQuery] = useState('');
  const index = useMemo(() => createSearchIndex(apps), [apps]);
  const matchingApps = query.trim()
    ? index.findMatches(query, apps.length).map(match => match.item)
    : apps;

  return (
    <View style={styles.chooser}>
      <TextField
        label={t('picker.app.filter')}
        isLabelHidden
        placeholder={t('picker.app.filter')}
        leading={<Icon name="search" size={20} color="onSurfaceVariant" />}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      {status === 'loading' && <LoadingIndicator />}
      {status === 'failed' && (
        <Note tone="warning" message={t('picker.app.failed')}>
          <Button label={t('common.retry')} isCompact onPress={reload} />
        </Note>
      )}
      {status === 'ready' && (
        <FlatList
          data={matchingApps}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <SheetMessage>{t('picker.app.noMatches')}</SheetMessage>
          }
          renderItem={({ item }) => (
            <AppOption
              app={item}
              isSelected={item.id === selectedAppId}
              onSelect={onSubmit}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the field still while the list is filtered.
  chooser: { height: 520, flexShrink: 1, gap: 12 },
});
