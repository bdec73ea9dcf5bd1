import { defineConfig } from '@playwright/test'

import { LAUNCH_OPTIONS, PHONE, TABLET } from './e2e/support/browser'
import { REPORTS } from './scripts/skipped-tests'

const STRESS = /stress[^/]*\.spec\.ts$/

// The limits only end a test that hangs. They are wide, so that a busy machine fails none.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/serve-app.ts',
  workers: '50%',
  reporter: [['list'], ['json', { outputFile: `${REPORTS}/playwright.json` }]],
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: PHONE, testIgnore: STRESS, grepInvert: /@tablet/ },
    { name: 'tablet', use: TABLET, testIgnore: STRESS, grepInvert: /@phone/ },
    { name: 'stress', use: PHONE, testMatch: STRESS, timeout: 900_000 },
  ],
})
