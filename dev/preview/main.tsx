import { createRoot } from 'react-dom/client';

import { App } from '@ui/app/App';

import { createPreviewServices } from './createPreviewServices';
import { SidePanel } from './SidePanel';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

const services = createPreviewServices();
window.previewServices = services;
createRoot(getElement('app')).render(<App services={services} />);

const panel = getElement('panel');
if (panel.checkVisibility()) createRoot(panel).render(<SidePanel services={services} />);
