/** Resolves once `public/fileServiceWorker.js` answers the URLs of `getFileUrl`. */
export async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const { active } = await serviceWorker.ready;
  // A first visit and a hard reload both load the page without a controller.
  if (serviceWorker.controller === null) {
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      active?.postMessage('claim');
    });
  }
}

export function getFileUrl(path: string): string {
  return `${location.origin}/stored-files${path.split('/').map(encodeURIComponent).join('/')}`;
}
