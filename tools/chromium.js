import { execSync } from 'node:child_process';

/** Playwright's launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export const chromiumOptions = () => ({
    executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim()
});
