import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_FRAME_WINDOW_WIDTH = 760;

const root = createRoot(document.getElementById('root')!);

// The frame loads this page again in an iframe, where dimensions and modals are phone-sized.
if (window === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  import('./renderFrame').then(({ renderFrame }) => renderFrame(root));
} else {
  import('./renderApp').then(({ renderApp }) => renderApp(root));
}
