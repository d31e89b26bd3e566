import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ConfigPreview } from '../../components/widgetPreview/ConfigPreview';
import { useDraftSelector } from './useDraft';

export function DraftPreview(): ReactElement {
  const config = useDraftSelector(draft => draft);
  return (
    <Card style={styles.card}>
      <ConfigPreview config={config} canPage />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, justifyContent: 'center' },
});
