import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns the URI of a temporary PNG of a mounted view, which must have `collapsable={false}`. */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
}
