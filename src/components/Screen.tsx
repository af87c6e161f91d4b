import { type ReactElement, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Separator } from './Separator';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  children: ReactNode;
  background?: 'background' | 'surface';
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. It then gets no margins. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps a screen's content clear of the system bars and the keyboard. */
export function Screen({
  children,
  background = 'background',
  header,
  footer,
  isScrollable = true,
  contentStyle,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewportHeightDp, setViewportHeightDp] = useState(0);
  const [contentHeightDp, setContentHeightDp] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = Math.round(contentHeightDp) > Math.round(viewportHeightDp);
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const contentEnd = { paddingBottom: SPACING.xxl + (footer ? 0 : insets.bottom) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View style={[styles.fill, safeArea]}>
        {header}
        {header && isScrollable ? <Separator isHidden={!isScrolled} /> : null}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeightDp(event.nativeEvent.layout.height)}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
            onContentSizeChange={(_, heightDp) => setContentHeightDp(heightDp)}
            contentContainerStyle={[styles.column, styles.content, contentEnd, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <Separator isHidden={!isOverflowing} /> : null}
        {footer && (
          <View
            style={[styles.column, styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenMargin },
  footer: { paddingHorizontal: SPACING.screenMargin, paddingTop: SPACING.md, gap: SPACING.buttonGap },
});
