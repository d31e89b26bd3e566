import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { ConfigPreview } from '../../components/widgetPreview/ConfigPreview';
import type { WidgetConfig } from '../../types/widget';

interface PreviewCardProps extends Omit<TouchableProps, 'children'> {
  config: WidgetConfig;
  title: string;
  subtitle: string;
  /** Controls with their own touch targets, at the end of the caption. */
  children?: ReactNode;
}

export function PreviewCard({
  config,
  title,
  subtitle,
  style,
  children,
  ...touchableProps
}: PreviewCardProps): ReactElement {
  return (
    <Card style={[styles.fill, style]}>
      {/* The caption is the same control, so TalkBack skips this one. */}
      <Touchable
        aria-hidden
        focusable={false}
        onPress={touchableProps.onPress}
        onLongPress={touchableProps.onLongPress}
        style={styles.fill}
      >
        <ConfigPreview config={config} style={styles.fill} />
      </Touchable>
      <View style={styles.footer}>
        <Touchable
          accessibilityHint={subtitle}
          {...touchableProps}
          style={styles.caption}
        >
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.line}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </Touchable>
        <View style={styles.actions}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards side by side get the same height.
  fill: { flexGrow: 1 },
  // With large text, the actions wrap below the caption.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  caption: {
    flexGrow: 1,
    flexBasis: 120,
    paddingStart: 16,
    paddingEnd: 8,
    paddingVertical: 12,
  },
  // Keeps a right-to-left name at the start of the card.
  line: { textAlign: 'left' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
});
