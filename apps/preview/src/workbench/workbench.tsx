import { useAppFonts } from '@daymark/mobile/src/ui';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePolling } from '../use-polling';
import { Choice } from './controls';
import { ClockControls, DisplayControls, PhoneControls } from './device-controls';
import { HealthControls } from './health-controls';
import { OutputList } from './output-list';
import './workbench.css';

const STANDARD_SIZE = { width: 390, height: 844 };
const PHONE_SIZES = { Small: { width: 320, height: 693 }, Standard: STANDARD_SIZE, Large: { width: 440, height: 956 } };
const FRAME_MARGIN = 64;

export function Workbench(): ReactElement {
  useAppFonts();
  const rerender = usePolling();
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [size, setSize] = useState(STANDARD_SIZE);
  const scale = Math.min(1, useWindowDimensions().height / (size.height + FRAME_MARGIN));
  const phone = frame?.contentWindow?.phone;
  return (
    <main className="workbench">
      <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
        <iframe ref={setFrame} title="Phone" src="?phone" style={size} />
        {phone?.lifecycle.getState() === 'background' && (
          <button className="background-cover" onClick={() => phone.lifecycle.setState('active')}>
            Daymark is in the background. Click to return.
          </button>
        )}
      </div>
      <aside className="panel" onClick={rerender}>
        <header>
          <h1>Daymark preview</h1>
          <p className="hint">The phone app on a simulated phone, connected to your development server.</p>
        </header>
        {phone && (
          <div className="control-groups">
            <DisplayControls phone={phone}>
              <Choice label="Screen" options={PHONE_SIZES} value={size} onChange={setSize} />
            </DisplayControls>
            <PhoneControls phone={phone} />
            <ClockControls phone={phone} />
            <HealthControls phone={phone} />
            <OutputList phone={phone} />
          </div>
        )}
      </aside>
    </main>
  );
}
