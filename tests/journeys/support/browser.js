import { chromium } from 'playwright-core';
import { findProgram } from '../../../scripts/setup/programs.js';

/** Chromium with a made-up camera and microphone, which a context may or may not be allowed to use. */
export function launchBrowser(moreArgs = []) {
  const executablePath = findProgram('chromium');
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required', ...moreArgs],
  });
}
