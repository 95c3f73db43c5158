import which from 'which';
import { HOST, PORTS } from './local';

export const BUILD_URL = `http://${HOST}:${PORTS.build}`;

/** How Playwright starts the machine's own Chromium, with none of its calls to the outside. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
