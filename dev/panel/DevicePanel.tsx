import {useSyncExternalStore} from 'react';

import type {PreviewDevice} from '../previewDevice';
import {LoginSection} from './LoginSection';
import {PositionSection} from './PositionSection';
import {SensorSection} from './SensorSection';
import {SystemSection} from './SystemSection';

export function DevicePanel({device}: {device: PreviewDevice}) {
  // The sections read the state as they render.
  useSyncExternalStore(device.subscribe, device.getState);

  return (
    <aside className="panel" aria-label="Simulated device">
      <header>
        <h1>Simulated device</h1>
        <p>The sensors and the imagery are simulated. The server is real.</p>
      </header>
      <PositionSection device={device} />
      <LoginSection />
      <SensorSection device={device} />
      <SystemSection device={device} />
    </aside>
  );
}
