import { existsSync, readFileSync } from 'node:fs'

export const REPORTS = '.cache/reports'

interface JestReport {
  testResults: { assertionResults: { status: string; fullName: string }[] }[]
}

interface PlaywrightSuite {
  suites?: PlaywrightSuite[]
  specs?: { title: string; file: string; tests: { status: string }[] }[]
}

const readReport = <Report>(name: string): Report[] => {
  const path = `${REPORTS}/${name}.json`
  return existsSync(path) ? [JSON.parse(readFileSync(path, 'utf8'))] : []
}

const skippedIn = ({ suites = [], specs = [] }: PlaywrightSuite): string[] => [
  ...specs
    .filter(({ tests }) => tests.some(({ status }) => status === 'skipped'))
    .map(({ file, title }) => `${file}: ${title}`),
  ...suites.flatMap(skippedIn),
]

/** The names of the tests that Jest and Playwright did not run. */
export const skippedTests = (): string[] => [
  ...readReport<JestReport>('jest')
    .flatMap(({ testResults }) => testResults)
    .flatMap(({ assertionResults }) => assertionResults)
    .filter(({ status }) => status !== 'passed' && status !== 'failed')
    .map(({ fullName }) => fullName),
  ...readReport<PlaywrightSuite>('playwright').flatMap(skippedIn),
]
