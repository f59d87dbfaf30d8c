import { useWindowDimensions } from 'react-native';

/** In points. */
const COMPACT_HEIGHT = 640;

/** Whether the window is so low that a title must give way to the screen's main content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
