import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RowLinkProps {
  label: string;
  onPress: () => void;
}

/** A text button under a row that has an icon tile, aligned with the row's title. */
export function RowLink({ label, onPress }: RowLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingStart: 66,
    paddingEnd: 14,
    paddingBottom: 8,
  },
});
