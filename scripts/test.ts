import { mkdirSync, rmSync } from 'node:fs'

import { runProgram } from './run-program'
import { REPORTS, skippedTests } from './skipped-tests'
import { installSystemPackages } from './system-packages'

const CHECKS: Record<string, string[]> = {
  lint: ['npm run lint'],
  // `customize` writes the typed routes without starting Metro.
  types: ['expo customize tsconfig.json', 'tsc --noEmit'],
  jest: [`jest --json --outputFile=${REPORTS}/jest.json`],
  browser: ['tsx scripts/build-web.ts', 'playwright test'],
  phones: [
    'tsx scripts/bundle-phones.ts',
    'tsx --test-reporter=spec e2e/release/reading.check.ts',
  ],
}

const passes = (check: string): boolean =>
  CHECKS[check].every((command) => {
    console.log(`\n[${check}] ${command}`)
    const [program, ...args] = command.split(' ')
    return runProgram(program, ...args)
  })

const asked = process.argv.slice(2)
const known = Object.keys(CHECKS)
if (!asked.every((check) => known.includes(check))) {
  console.error(`The checks are: ${known.join(', ')}`)
  process.exit(2)
}

installSystemPackages()
rmSync(REPORTS, { recursive: true, force: true })
mkdirSync(REPORTS, { recursive: true })
const checks = asked.length ? asked : known
const failed = checks.filter((check) => !passes(check))
if (failed.length) console.error(`\nFailed: ${failed.join(', ')}`)
const skipped = skippedTests()
if (skipped.length)
  console.error(
    `\nSkipped, for lack of ../shared or a program:\n  ${[...new Set(skipped)].join('\n  ')}`,
  )
const passed = checks.length - failed.length
console.log(
  `\nChecks: ${passed} passed, ${failed.length} failed, ${skipped.length} skipped`,
)
process.exit(failed.length || (process.env.CI && skipped.length) ? 1 : 0)
