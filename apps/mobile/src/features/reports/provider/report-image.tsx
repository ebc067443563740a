import type { ProviderReport } from '@daymark/domain';
import { useMemo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Platform } from '../../../platform/ports/platform';
import { PlatformContext, usePlatform } from '../../../platform/ports/platform-context';
import { COLORS, SPACING } from '../../../ui';
import { ReportDocument } from './document/report-document';

const IMAGE_WIDTH = 760;

function withPaperDisplay(platform: Platform): Platform {
  const values = { ...platform.display.getValues(), colorScheme: 'light', fontScale: 1 } as const;
  return { ...platform, display: { ...platform.display, getValues: () => values } };
}

type ReportImageProps = { report: ProviderReport; viewRef: RefObject<View | null> };

/** The off-screen view that is shared as an image. It ignores the phone's width, dark mode and text size. */
export function ReportImage({ report, viewRef }: ReportImageProps): ReactElement {
  const platform = usePlatform();
  const paperPlatform = useMemo(() => withPaperDisplay(platform), [platform]);
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} collapsable={false} style={styles.paper}>
        <PlatformContext value={paperPlatform}>
          <ReportDocument report={report} />
        </PlatformContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH, width: IMAGE_WIDTH },
  paper: { padding: SPACING.section, backgroundColor: COLORS.light.surface },
});
