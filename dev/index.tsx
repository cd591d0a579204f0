import './preview/preview.css';

import { createRoot } from 'react-dom/client';

import { registerApp } from '@/registerApp';

import { ControlPanel } from './preview/ControlPanel';
import { createPreviewServices, type PreviewServices } from './preview/createPreviewServices';
import { SystemOverlay } from './preview/SystemOverlay';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console drive the stand-ins. */
    previewServices: PreviewServices;
  }
}

const services = createPreviewServices();
window.previewServices = services;
registerApp(services);

// The body is the phone's screen, so that the app's modals stay inside the frame.
const overlayElement = document.body.appendChild(document.createElement('div'));
const panelElement = document.documentElement.appendChild(document.createElement('aside'));
createRoot(overlayElement).render(<SystemOverlay services={services} />);
createRoot(panelElement).render(<ControlPanel services={services} />);
