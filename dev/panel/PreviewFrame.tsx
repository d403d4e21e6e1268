import './panel.css';

import {useState, type ReactNode} from 'react';

import type {PreviewDevice} from '../previewDevice';
import {DevicePanel} from './DevicePanel';
import {FramedPhone} from './FramedPhone';

const MIN_FRAMED_WIDTH_PX = 820;

interface PreviewFrameProps {
  device: PreviewDevice;
  children: ReactNode;
}

function chooseLayout() {
  if (new URLSearchParams(window.location.search).get('panel') === 'off') {
    return 'bare';
  }
  return window.innerWidth >= MIN_FRAMED_WIDTH_PX ? 'framed' : 'collapsed';
}

export function PreviewFrame({device, children}: PreviewFrameProps) {
  const [layout] = useState(chooseLayout);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  if (layout === 'framed') {
    return <FramedPhone />;
  }
  return (
    <>
      {children}
      {layout === 'collapsed' && (
        <button
          className="panel-tab"
          aria-label="Device panel"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}>
          {isPanelOpen ? '›' : '‹'}
        </button>
      )}
      {isPanelOpen && (
        <div className="panel-drawer">
          <DevicePanel device={device} />
        </div>
      )}
    </>
  );
}
