import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** How tests and benchmarks start the installed browser: `CHROMIUM`, or `chromium` on the PATH. */
export function chromiumOptions(): LaunchOptions {
  return { executablePath: which.sync(process.env.CHROMIUM ?? 'chromium') };
}
