import { SAMPLE_PIN } from '../sample/samplePin';

/** For a phone-sized window, which has no control panel. The first press removes the hint. */
export function showPinHint(): void {
  const hint = Object.assign(document.createElement('p'), {
    className: 'pin-hint',
    role: 'status',
    textContent: `The sample’s PIN is ${SAMPLE_PIN}`,
  });
  document.body.append(hint);
  window.addEventListener('pointerdown', () => hint.remove(), { capture: true, once: true });
}
