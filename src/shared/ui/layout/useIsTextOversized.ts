import { useWindowDimensions } from 'react-native';

/** In units of the default text size. A 360 dp screen falls below it above 150% text. */
const MIN_ROW_WIDTH_DP = 240;

/** Whether the text is so large for the screen that rows must stack and drop their decoration. */
export function useIsTextOversized(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH_DP;
}
