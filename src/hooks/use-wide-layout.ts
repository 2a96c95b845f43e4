import { useWindowDimensions } from 'react-native';

const TWO_COLUMN_MIN_WIDTH = 700;

/** Whether two columns fit at the user's font scale. */
export function useIsWideLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= TWO_COLUMN_MIN_WIDTH;
}
