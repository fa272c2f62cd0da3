import { FileChooser, Locator, Page } from '@playwright/test';
import { DeviceSettings } from '../../dev/browser/deviceSettings';
import { Fault } from '../../dev/browser/faults';
import { LifecycleState } from '../../src/types/services/system';

/** Paths, or objects with `name`, `mimeType` and `buffer`. */
type InputFiles = Parameters<FileChooser['setFiles']>[0];

/** Presses `trigger` and answers the picker that it opens. */
export async function pickFiles(trigger: Locator, files: InputFiles): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(files);
}

/** Simulates "Open in Daybinder" in another app. */
export async function sendIncomingFile(page: Page, name: string, content: Buffer): Promise<void> {
  await page.evaluate(
    file => window.preview.sendIncomingFiles([new File([file.bytes], file.name)]),
    { name, bytes: new Uint8Array(content) },
  );
}

export async function setDeviceSettings(
  page: Page,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await page.evaluate(value => window.preview.setDeviceSettings(value), changes);
}

export async function setLifecycleState(page: Page, state: LifecycleState): Promise<void> {
  await page.evaluate(value => window.preview.setLifecycleState(value), state);
}

export async function injectFault(page: Page, fault: Fault): Promise<void> {
  await page.evaluate(value => window.preview.injectFault(value), fault);
}

export async function clearFaults(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.clearFaults());
}
