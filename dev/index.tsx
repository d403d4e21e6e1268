import './preview.css';

import {createRoot} from 'react-dom/client';

import {fonts} from '@/constants/theme';

import {App} from '../App';
import {createPreviewServices} from './createPreviewServices';
import {PreviewFrame} from './panel/PreviewFrame';

const {services, device} = createPreviewServices();

async function renderPreview() {
  // Text is measured at the first layout, so the fonts load before it.
  await Promise.all(
    Object.values(fonts).map(family => document.fonts.load(`16px ${family}`)),
  );
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  createRoot(container).render(
    <PreviewFrame device={device}>
      <App services={services} />
    </PreviewFrame>,
  );
}

renderPreview();
