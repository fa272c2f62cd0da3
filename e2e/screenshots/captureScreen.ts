import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { CDPSession, expect, Page } from '@playwright/test';
import sharp from 'sharp';
import { setDeviceSettings } from '../support/device';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SHEET_GAP = 16;
// Layout callbacks and JavaScript animations give no signal when they finish.
const LAYOUT_DELAY_MS = 500;

const STANDARD_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light-390', phone: STANDARD_PHONE, colorScheme: 'light', isTextLarge: false },
  { name: 'dark-390', phone: STANDARD_PHONE, colorScheme: 'dark', isTextLarge: false },
  { name: 'dark-320', phone: SMALL_PHONE, colorScheme: 'dark', isTextLarge: false },
  { name: 'light-320', phone: SMALL_PHONE, colorScheme: 'light', isTextLarge: false },
  { name: 'large-text-390', phone: STANDARD_PHONE, colorScheme: 'light', isTextLarge: true },
] as const;
type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, session: CDPSession, variant: Variant): Promise<void> {
  const { width, height, insets } = variant.phone;
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await setDeviceSettings(page, { isTextLarge: variant.isTextLarge });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule is about a browser's keyboard. A phone's screen reader scrolls any ScrollView.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

async function writeContactSheet(images: Buffer[], path: string): Promise<void> {
  let width = SHEET_GAP;
  const overlays = [];
  for (const [index, input] of images.entries()) {
    overlays.push({ input, left: width, top: SHEET_GAP });
    width += VARIANTS[index].phone.width + SHEET_GAP;
  }
  const height = STANDARD_PHONE.height + 2 * SHEET_GAP;
  await sharp({ create: { width, height, channels: 3, background: '#8793A6' } })
    .composite(overlays)
    .toFile(path);
}

/**
 * Saves the current state as `screenshots/<variant>/<name>.png` for each variant, and all variants
 * side by side as `screenshots/<name>.png`. A serious axe violation fails the test at its end.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, session, variant);
    images.push(
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) }),
    );
    if (variant.phone === STANDARD_PHONE && !variant.isTextLarge) {
      expect.soft(await findSeriousViolations(page), `axe on ${name}, ${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, session, VARIANTS[0]);
  await writeContactSheet(images, join(OUTPUT_DIRECTORY, `${name}.png`));
}
