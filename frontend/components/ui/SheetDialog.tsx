import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MAX_CONTENT_WIDTH, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { interceptBackButton } from '../../utils/backButton';
import { IsInSheetContext } from './IsInSheetContext';
import { openSheetsStore, registerOpenSheet } from './openSheets';
import SheetHeader from './SheetHeader';
import SheetScrollView from './SheetScrollView';

const LIST_SNAP_POINTS = ['100%'];
/** A drag moves the sheet only if it leaves this range vertically first, so pills can scroll. */
const DRAG_THRESHOLDS: [number, number] = [-10, 10];
/** BottomSheet never calls `onClose` if the keyboard or its content changes while it is closing. */
const CLOSE_TIMEOUT_MS = 300;

export type SheetProps = {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The sheet is full height, and `children` supply their own bottom-sheet list. */
  hasOwnList?: boolean;
  /** `children` handle vertical drags themselves, as a wheel picker does. */
  hasOwnGestures?: boolean;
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

/** The part of `Sheet` that renders inside `SheetHost`. */
export default function SheetDialog({
  title,
  onClose,
  children,
  hasOwnList,
  hasOwnGestures,
}: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetId = useId();
  const isCovered = useStore(openSheetsStore, (sheetIds) =>
    sheetIds.slice(0, -1).includes(sheetId),
  );
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const finishClosing = useEffectEvent(() => onClose());
  const Header = useCallback(() => <SheetHeader title={title} />, [title]);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenSheet(sheetId);
  }, [sheetId]);

  useEffect(
    () =>
      interceptBackButton(() => {
        sheetRef.current?.forceClose();
        setIsClosing(true);
      }),
    [],
  );

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => finishClosing(), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <Animated.View
      role="dialog"
      aria-modal={!isCovered}
      aria-label={title}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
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
        // Over-drag adds padding below the sheet, which a browser scrolls into view on focus.
        overDragResistanceFactor={0}
        enableContentPanningGesture={!hasOwnGestures}
        activeOffsetY={DRAG_THRESHOLDS}
        failOffsetX={DRAG_THRESHOLDS}
        enableDynamicSizing={!hasOwnList}
        snapPoints={hasOwnList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.xl}
        keyboardBlurBehavior="restore"
        onAnimate={(_fromIndex, toIndex) => setIsClosing(toIndex === -1)}
        onClose={onClose}
        handleComponent={Header}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        backgroundStyle={styles.background}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <IsInSheetContext value>
          {hasOwnList ? children : <SheetScrollView>{children}</SheetScrollView>}
        </IsInSheetContext>
      </BottomSheet>
    </Animated.View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    background: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: theme.sheet,
    },
  });
