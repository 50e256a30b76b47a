import {useWindowDimensions} from 'react-native';
import {estimateAmountWidth} from './amountSize';
import {sizes, typography} from './theme';

/** No column of a tablet is narrower. */
const MIN_PANE_WIDTH = 384;

/**
 * Returns the size at which `amountText` stays on one line, when `reservedWidth` of the screen is taken by other views.
 * The size includes the user's font scale, so the text needs `allowFontScaling={false}`.
 */
export function useFittedFontSize(
  amountText: string,
  {fontSize}: {fontSize: number},
  reservedWidth: number,
): number {
  const {width, fontScale} = useWindowDimensions();
  const lineWidth = Math.min(width, MIN_PANE_WIDTH) - reservedWidth;
  const fittingSize = Math.max(
    lineWidth / estimateAmountWidth(amountText),
    typography.caption.fontSize,
  );
  return Math.min(fontSize * fontScale, sizes.maxFontSize, fittingSize);
}
