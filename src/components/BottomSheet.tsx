import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackAction } from '../hooks/useBackAction';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { useSpring } from '../hooks/useSpring';
import { useTheme } from '../hooks/useTheme';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SHEET_RADIUS } from '../theme/theme';
import { AppText } from './AppText';
import { SheetRegistryContext } from './root/SheetHost';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.6;
const MIN_TOP_GAP = 12;

interface BottomSheetProps {
  title: string;
  /** An icon or picture above the title. */
  illustration?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /** When set, the sheet stays open on Back, a drag or a scrim tap, and calls this. */
  onDismissAttempt?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/**
 * Open while mounted. `children` render in a portal, one commit after their
 * owner and outside its navigator, so a text field keeps its value in a child.
 */
export function BottomSheet({
  title,
  illustration,
  footer,
  isScrollable = true,
  onDismissAttempt,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const hasFooterRow = isShortWindow && width > windowHeight;
  const startSpring = useSpring();
  const registerSheet = useRequiredContext(
    SheetRegistryContext,
    'SheetRegistryContext',
  );
  const [offset] = useState(() => new Animated.Value(windowHeight));

  const dismissSheet = useCallback(() => {
    if (onDismissAttempt) {
      startSpring(offset, 0);
      onDismissAttempt();
    } else {
      startSpring(offset, windowHeight, onClose);
    }
  }, [offset, onClose, onDismissAttempt, startSpring, windowHeight]);

  useBackAction(dismissSheet);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy, vy }) => {
          if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
            dismissSheet();
          } else {
            startSpring(offset, 0);
          }
        },
        onPanResponderTerminate: () => startSpring(offset, 0),
      }),
    [dismissSheet, offset, startSpring],
  );
  const scrimOpacity = offset.interpolate({
    inputRange: [0, windowHeight],
    outputRange: [1, 0],
  });

  return (
    <Portal>
      <View
        style={[
          styles.layer,
          {
            paddingTop: insets.top + MIN_TOP_GAP,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim, opacity: scrimOpacity },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-label={title}
          onLayout={() => startSpring(offset, 0)}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY: offset }],
            },
          ]}
        >
          <View {...dragResponder.panHandlers} style={styles.header}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            {!isShortWindow && illustration}
            <AppText
              role="heading"
              variant="header"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={[styles.content, styles.scrollContent]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {!!footer && (
            <View style={[styles.footer, hasFooterRow && styles.footerRow]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  header: {
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 24,
    paddingVertical: 12,
  },
  handle: { width: 40, height: 4, borderRadius: 2 },
  title: { textAlign: 'center' },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  scrollContent: { paddingBottom: 12 },
  footer: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 8 },
  footerRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
