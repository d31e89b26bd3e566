import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { CARD_RADIUS } from '../theme/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface Fact {
  icon: IconName;
  text: string;
}

interface FactListProps {
  facts: Fact[];
}

/** Short statements or steps inside a sheet. */
export function FactList({ facts }: FactListProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.surfaceVariant }]}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <Icon name={icon} size={20} color="primary" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16, padding: 16, borderRadius: CARD_RADIUS },
  fact: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
});
