import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../types/icon';

interface LeadingIconProps {
  name: IconName;
}

/** A bare icon that lines up with the tiles and avatars of other rows. */
export function LeadingIcon({ name }: LeadingIconProps): ReactElement {
  return (
    <View style={styles.slot}>
      <Icon name={name} size={20} color="onSurfaceVariant" />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: 40, alignItems: 'center' },
});
