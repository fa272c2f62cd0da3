import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { LaunchOptions } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutablePath(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...searchPaths, ...MACOS_EXECUTABLE_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return { executablePath: findExecutablePath(), args: ['--disable-quic', ...extraArguments] };
}
