import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
      .map(directory => join(directory, 'chromium'))
      .find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      'chromium is not on PATH; set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  return executablePath;
}

/** Selects the installed Chromium and turns off its background network requests. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
