import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBackKey } from '@/device/backKey';
import { IconButton } from '../controls/IconButton';
import { Tap } from '../controls/Tap';
import { Across } from '../layout';
import { Text } from '../display/Text';
import { useNoticeInsetWhile } from '../notices/noticeInset';
import { GUTTER, radius, READABLE_WIDTH, space, timing, useColors } from '../theme';

export const InsideSheet = createContext(false);

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Drawn at the app's root: they see the theme and atoms, but not the screen's own contexts. */
  children: ReactNode;
}

/** The one bottom sheet, for pickers, menus and short forms. */
export function Sheet({ open, ...rest }: Props): ReactElement | null {
  return open ? <OpenSheet {...rest} /> : null;
}

function Backdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.5], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.backdrop, fade]}>
      <Tap
        role="none"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

// The library's own ground and handle announce themselves as sliders.
function Ground({ style }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[style, styles.ground, { backgroundColor: colors.page, borderColor: colors.hairline }]}
    />
  );
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().hairline }]} />;
}

/** Reads the insets at the app's root, where it is drawn: above an activity bar a screen has none. */
function Contents({ title, onClose, children }: Omit<Props, 'open'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onLayout={useNoticeInsetWhile(true)}
      style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
    >
      <Across>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Across>
      <InsideSheet value>{children}</InsideSheet>
    </View>
  );
}

function OpenSheet({ title, onClose, children }: Omit<Props, 'open'>): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(true);
  const insets = useSafeAreaInsets();
  const { height, width } = useWindowDimensions();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    mounted.current = true;
    Keyboard.dismiss();
    modal.current?.present();
    const releaseBackKey = takeBackKey(() => close());
    return () => {
      mounted.current = false;
      releaseBackKey();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      onDismiss={() => mounted.current && onClose()}
      maxDynamicContentSize={height - insets.top - 48}
      topInset={insets.top}
      animationConfigs={{ duration: timing.layout }}
      enableContentPanningGesture={false}
      // Otherwise it has spare room below, into which a browser scrolls when a field takes the focus.
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={(props) => <Backdrop {...props} onPress={onClose} />}
      backgroundComponent={Ground}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - READABLE_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Contents title={title} onClose={onClose}>
          {children}
        </Contents>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: '#000000' },
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, marginVertical: space.sm },
  content: { paddingHorizontal: GUTTER, gap: space.md },
  title: { flex: 1, paddingLeft: space.xs },
});
