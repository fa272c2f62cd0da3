import { Root } from 'react-dom/client';
import { App } from '../../App';
import { AppServices } from '../../src/types/dependencies';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createBrowserServices } from '../browser/createBrowserServices';
import { startFileServiceWorker } from '../browser/fileUrls';
import { loadFonts } from '../browser/fonts';
import { installPreviewApi } from './previewApi';
import { finishRequestedReset } from './resetStorage';
import { showPinHint } from './showPinHint';

const TAB_LOCK_NOTICE_DELAY_MS = 1000;

function renderStatus(root: Root, text: string): void {
  root.render(
    <p role="status" className="preview-status">
      {text}
    </p>,
  );
}

/** SQLite locks its file exclusively, so a second tab waits until the first one closes. */
async function acquireTabLock(root: Root): Promise<void> {
  const noticeTimer = setTimeout(
    () => renderStatus(root, 'Daybinder is open in another tab. Close that tab to continue here.'),
    TAB_LOCK_NOTICE_DELAY_MS,
  );
  await new Promise<void>(resolve => {
    navigator.locks.request('daybinder', () => {
      resolve();
      // The lock is held until this promise settles or the page unloads.
      return new Promise(() => undefined);
    });
  });
  clearTimeout(noticeTimer);
}

async function openSample(root: Root, services: AppServices): Promise<void> {
  renderStatus(root, 'Loading the sample case…');
  const { loadSample } = await import('../sample/loadSample');
  await loadSample(services);
  // Otherwise a reload would restore the sample after the user has deleted it.
  window.parent.history.replaceState(null, '', '/');
  if (window.parent === window) {
    showPinHint();
  }
}

export async function renderApp(root: Root): Promise<void> {
  const lifecycle = createFakeLifecycle();
  const services = createBrowserServices(lifecycle);
  installPreviewApi(lifecycle);
  try {
    await Promise.all([acquireTabLock(root), loadFonts(), startFileServiceWorker()]);
    await finishRequestedReset();
    if (new URLSearchParams(location.search).has('sample')) {
      await openSample(root, services);
    }
    root.render(<App services={services} />);
  } catch (error) {
    renderStatus(root, `The preview could not start. ${error}`);
    console.error(error);
  }
}
