import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './tools/chromium';

export default defineConfig({
    testDir: 'tests/browser',
    reporter: 'list',
    fullyParallel: true,
    workers: 2,
    forbidOnly: true,
    // A shared machine can stall for seconds. A test that needed its second try is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: { viewport: { width: 390, height: 844 }, actionTimeout: 15_000, launchOptions: chromiumOptions() }
});
