import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPACING, TEXT_VARIANTS } from '../../constants/theme';
import AppText from './AppText';
import { CARD_PADDING } from './Card';

const VARIANTS = ['display', 'title', 'heading'] as const;
/** The mean width of a bold amount's character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

type Props = { text: string; role?: 'heading' };

/** A card's main amount, in the largest type that keeps it on one line. */
export default function HeadlineAmount({ text, role }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const maxFontSize =
    (width - 2 * (SPACING.lg + CARD_PADDING)) / (text.length * CHARACTER_WIDTH_RATIO * fontScale);
  const variant = VARIANTS.find((candidate) => TEXT_VARIANTS[candidate].fontSize <= maxFontSize);
  return (
    <AppText role={role} variant={variant ?? 'subheading'} isNumeric selectable>
      {text}
    </AppText>
  );
}
