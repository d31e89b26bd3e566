import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Note } from '../../components/Note';
import { SheetMessage } from '../../components/SheetMessage';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useRuntime';
import { createSearchIndex } from '../../search/searchIndex';
import type { InstalledApp } from '../../services/apps';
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
  const { apps: appsService } = useServices();
  const [apps, setApps] = useState<InstalledApp[]>([]);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );
  const [query, setQuery] = useState('');
  const index = useMemo(() => createSearchIndex(apps), [apps]);
  const matchingApps = query.trim()
    ? index.findMatches(query, apps.length).map(match => match.item)
    : apps;

  const loadApps = useCallback(() => {
    setStatus('loading');
    appsService.listApps().then(
      installedApps => {
        const { compare } = new Intl.Collator();
        setApps([...installedApps].sort((a, b) => compare(a.label, b.label)));
        setStatus('ready');
      },
      () => setStatus('failed'),
    );
  }, [appsService]);
  useEffect(loadApps, [loadApps]);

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
          <Button label={t('common.retry')} isCompact onPress={loadApps} />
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
