import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { IsInSheetContext } from './IsInSheetContext';
import SheetHeader from './SheetHeader';

const LIST_SNAP_POINTS = ['100%'];

type Props = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The sheet is full height, and `children` supply their own bottom-sheet list. */
  hasOwnList?: boolean;
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} />;
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={close} />}`. */
export default function Sheet({ title, onClose, children, hasOwnList }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const Header = useCallback(() => <SheetHeader title={title} />, [title]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    // BackHandler calls the newest listener first, which belongs to the top sheet.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose
          enableDynamicSizing={!hasOwnList}
          snapPoints={hasOwnList ? LIST_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.xl}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          handleComponent={Header}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          backgroundStyle={styles.background}
          style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        >
          <IsInSheetContext value>
            {hasOwnList ? (
              children
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </IsInSheetContext>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: theme.sheet,
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  });
