import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 768;
const WIDE_MIN_WIDTH = 1024;

export function useBreakpoints() {
  const {width} = useWindowDimensions();
  return {
    /** The sidebar replaces the tabs, and Expense detail opens beside its list. */
    isTablet: width >= TABLET_MIN_WIDTH,
    /** The sidebar, a list and Expense detail fit side by side. */
    isWide: width >= WIDE_MIN_WIDTH,
  };
}
