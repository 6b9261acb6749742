import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useId, type ReactElement } from 'react';
import SheetDialog, { type SheetProps } from './SheetDialog';

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={close} />}`. It is
 * hidden while another screen covers its own. The portal delivers props one render late, so the
 * state of a text input must be inside `children`; otherwise a native input reverts each keystroke.
 */
export default function Sheet(props: SheetProps): ReactElement | null {
  // The portal host renders an array without keys, in which sheets would exchange state.
  const key = useId();
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetDialog key={key} {...props} />
    </Portal>
  );
}
