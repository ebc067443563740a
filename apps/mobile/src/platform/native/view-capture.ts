import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ports/view-capture';

export function createNativeViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef) {
      // useRenderInContext lets iOS draw a view that is larger than the screen.
      const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile', useRenderInContext: true });
      // iOS returns a path, and Android a file URI.
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
