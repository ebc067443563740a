import type { FakePlatform } from '@daymark/mobile/src/platform/fakes/create-fake-platform';
import { useSyncExternalStore, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { formatTime } from '@daymark/mobile/src/ui';
import { usePolling } from '../use-polling';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 12];

/** The status bar and the home bar, drawn over the app as the operating system draws them. */
export function SystemBars({ platform: { clock, display, network } }: { platform: FakePlatform }): ReactElement {
  usePolling();
  const { colorScheme } = useSyncExternalStore(display.subscribe, display.getValues);
  const [time] = formatTime(clock.getLocalNow().time).split(/\s/);
  return createPortal(
    <div className={`system-bars ${colorScheme}`} aria-hidden>
      <div className="status-bar">
        <span data-time={time} />
        <svg width="78" height="14" viewBox="0 0 78 14" fill="currentColor">
          <g opacity={network.isConnected() ? 1 : 0.25}>
            {SIGNAL_BAR_HEIGHTS.map((height, index) => (
              <rect key={height} x={index * 5} y={13 - height} width="3.4" height={height} rx="1" />
            ))}
            <path
              d="M27 5a11 11 0 0 1 15 0M30 8.4a6.6 6.6 0 0 1 9 0"
              fill="none"
              stroke="currentColor"
              strokeWidth="2"
              strokeLinecap="round"
            />
            <circle cx="34.5" cy="11.6" r="1.7" />
          </g>
          <rect x="50.5" y="1" width="24" height="12" rx="3.8" fill="none" stroke="currentColor" opacity="0.5" />
          <rect x="52.5" y="3" width="17" height="8" rx="2" />
          <rect x="76" y="5" width="1.5" height="4" rx="0.7" opacity="0.5" />
        </svg>
      </div>
      <div className="home-bar" />
    </div>,
    document.body,
  );
}
