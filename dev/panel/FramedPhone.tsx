import {useState} from 'react';

import type {PreviewDevice} from '../previewDevice';
import {DevicePanel} from './DevicePanel';

function getBareAppUrl() {
  const url = new URL(window.location.href);
  url.searchParams.set('panel', 'off');
  return url.href;
}

/** The app runs in an iframe, so its window and modals have the phone's size. */
export function FramedPhone() {
  const [device, setDevice] = useState<PreviewDevice>();

  return (
    <div className="preview-page">
      <iframe
        className="preview-phone"
        title="Hotar"
        src={getBareAppUrl()}
        onLoad={event => setDevice(event.currentTarget.contentWindow?.device)}
      />
      <div className="preview-side">
        {device && <DevicePanel device={device} />}
      </div>
    </div>
  );
}
