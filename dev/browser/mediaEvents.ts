/** Rejects when `media` reports an error before `eventName`. */
export function waitForMediaEvent(
  media: HTMLMediaElement,
  eventName: keyof HTMLMediaElementEventMap,
): Promise<void> {
  return new Promise((resolve, reject) => {
    media.addEventListener(eventName, () => resolve(), { once: true });
    media.addEventListener(
      'error',
      () => reject(new Error(`MediaError code ${media.error?.code}`)),
      { once: true },
    );
  });
}
