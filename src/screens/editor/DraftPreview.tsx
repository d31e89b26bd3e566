import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ConfigPreview } from '../../components/widgetPreview/ConfigPreview';
import { useDraftSelector } from './useDraft';

interface DraftPreviewProps {
  /** Only for a parent of definite height: Yoga grows any other to its maximum. */
  fillsHeight: boolean;
}

export function DraftPreview({ fillsHeight }: DraftPreviewProps): ReactElement {
  const config = useDraftSelector(draft => draft);
  const fillStyle = fillsHeight && styles.fill;
  return (
    <Card style={[styles.card, fillStyle]}>
      <ConfigPreview config={config} canPage style={fillStyle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, justifyContent: 'center' },
  fill: { flexGrow: 1 },
});
