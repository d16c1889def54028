import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../controls/BackButton';
import { Icon } from '../display/Icon';
import { useNoticeInset } from '../notices/noticeInset';
import { Tap } from '../controls/Tap';
import { Text } from '../display/Text';
import { GUTTER, READABLE_WIDTH, space, TARGET, useColors } from '../theme';

export interface ScreenProps {
  title: string;
  /** Makes the title a button, with a small info mark. */
  onPressTitle?: () => unknown;
  /** Round buttons at the end of the bar. */
  actions?: ReactNode;
  /** Fixed beneath the bar, for what must stay in view. */
  banner?: ReactNode;
  /** The main actions, fixed under the thumb. */
  footer?: ReactNode;
  /** False when the content fills the screen or scrolls by itself, as a `List` does. */
  scroll?: boolean;
  /** For the first screen: no way back, and a large title that shrinks once scrolled. */
  root?: boolean;
  /** Lets content use a tablet's whole width. */
  wide?: boolean;
  children?: ReactNode;
}

const SHRINK_AFTER = 24;

function Footer(props: ViewProps): ReactElement {
  return <View onLayout={useNoticeInset()} {...props} />;
}

export function Screen({
  title,
  onPressTitle,
  actions,
  banner,
  footer,
  scroll = true,
  root,
  wide,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const column = [styles.column, !wide && styles.readable];
  const bottom = { paddingBottom: Math.max(insets.bottom, 12) };
  const contentBottom = footer ? styles.aboveFooter : bottom;
  const heading = (
    <Text
      role="heading"
      variant={root && !scrolled ? 'display' : 'heading'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.shrink}
    >
      {title}
    </Text>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS !== 'web'}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: Math.max(insets.top, 8),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[column, styles.bar]}>
        {!root && (
          <View style={styles.side}>
            <BackButton />
          </View>
        )}
        {onPressTitle ? (
          <Tap aria-label={`About ${title}`} onPress={onPressTitle} style={styles.title}>
            {heading}
            <Icon name="information-circle-outline" size={16} tone="faint" />
          </Tap>
        ) : (
          <View style={styles.title}>{heading}</View>
        )}
        <View style={[styles.side, styles.end]}>{actions}</View>
      </View>
      {banner ? <View style={[column, styles.banner]}>{banner}</View> : null}
      {scroll ? (
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={64}
          onScroll={
            root
              ? ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SHRINK_AFTER)
              : undefined
          }
          contentContainerStyle={[column, styles.content, contentBottom]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fill, contentBottom]}>{children}</View>
      )}
      {footer ? <Footer style={[column, styles.footer, bottom]}>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER },
  readable: { maxWidth: READABLE_WIDTH },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  side: { flexGrow: 1, flexShrink: 0, flexDirection: 'row', gap: space.sm, minWidth: TARGET },
  end: { justifyContent: 'flex-end' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
  },
  banner: { paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.md },
  aboveFooter: { paddingBottom: space.xs },
  footer: { gap: space.sm, paddingTop: space.sm },
});
