import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, type ColorName } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

/** 28 dp, as API 34 draws body text at 200%. A larger size splits long words. */
const MAX_TITLE_SCALE = 1.75;

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** Truncates the title and subtitle. They wrap when it is omitted. */
  maxLineCount?: number;
  leading?: ReactNode;
  /** Decoration inside the row's touch target. */
  trailing?: ReactNode;
  /** Controls with their own touch targets, beside the row's. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  maxLineCount,
  leading,
  trailing,
  actions,
  ...touchableProps
}: ListRowProps): ReactElement {
  const bodyStyle = [styles.body, !!actions && styles.bodyBesideActions];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          color={titleColor}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          numberOfLines={maxLineCount}
          style={styles.line}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={maxLineCount}
            style={styles.line}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={bodyStyle}>
          {content}
        </View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  bodyBesideActions: { paddingEnd: 4 },
  text: { flex: 1 },
  // Keeps a right-to-left name beside its icon.
  line: { textAlign: 'left' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
});
