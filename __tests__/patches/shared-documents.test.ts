import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import fc from 'fast-check'

const SOURCE = resolve(
  'node_modules/react-native-pdf/android/src/main/java/org/wonday/pdf/SharedDocuments.java',
)
const cwd = mkdtempSync(join(tmpdir(), 'shared-documents-'))

/** Holds are numbered from 0 in the order in which they are taken. */
const play = (...steps) =>
  execFileSync('java', ['-cp', '.', 'org.wonday.pdf.PlaySteps', ...steps], {
    cwd,
    encoding: 'utf8',
    timeout: 60_000,
  })
    .split('\n')
    .filter(Boolean)

beforeAll(() => {
  const player = join(__dirname, 'PlaySteps.java')
  execFileSync('javac', ['-Xlint:all', '-Werror', '-d', cwd, SOURCE, player])
})
afterAll(() => rmSync(cwd, { recursive: true }))

test('views of one file share a document, and draw in the order of asking', () => {
  expect(
    play('hold a', 'hold b', 'hold a', 'draw 2', 'draw 1', 'draw 0'),
  ).toEqual(['open a', 'draw 2 a', 'open b', 'draw 1 b', 'draw 0 a'])
})

test('it closes after the last view and the grace, though one lets go twice', () => {
  const first = ['draw 0', 'settle', 'release 0', 'release 0', 'grace']
  expect(play('hold a', 'hold a', ...first, 'release 1', 'grace')).toEqual([
    'open a',
    'draw 0 a',
    'grace ends',
    'grace ends',
    'close a',
  ])
})

test('a jump within the grace finds the file open', () => {
  const before = ['hold a', 'draw 0', 'settle', 'release 0', 'settle']
  expect(play(...before, 'hold a', 'grace', 'draw 1')).toEqual([
    'open a',
    'draw 0 a',
    'grace ends',
    'draw 1 a',
  ])
})

test('nobody waits for a busy worker, and a view that left costs nothing', () => {
  const passing = ['hold a', 'draw 0', 'release 0']
  expect(
    play('block', ...passing, 'hold b', 'draw 1', 'unblock', 'grace'),
  ).toEqual(['open b', 'draw 1 b', 'grace ends'])
})

test('a wrong password never gets the open document, and is tried anew', () => {
  const refusal = ['open a', 'java.io.IOException: Incorrect password']
  expect(
    play('hold a right', 'hold a wrong', 'draw 0', 'draw 1', 'draw 1'),
  ).toEqual(['open a', 'draw 0 a', ...refusal, ...refusal])
})

test('an error with no message is reported, and the next page is drawn', () => {
  expect(play('hold a', 'throw 0', 'draw 0')).toEqual([
    'open a',
    'java.lang.OutOfMemoryError',
    'draw 0 a',
  ])
})

test('a file of heavy pages is reopened after about 64 MB of them', () => {
  writeFileSync(join(cwd, 'scan'), '')
  truncateSync(join(cwd, 'scan'), 10 * 30 * 2 ** 20)
  const twoPages = ['open scan', 'draw 0 scan', 'draw 0 scan']
  expect(play('hold scan', ...Array(4).fill('draw 0'))).toEqual([
    ...twoPages,
    'close scan',
    ...twoPages,
  ])
})

test('in any order of steps, only open files are drawn and all end closed', () => {
  const actions = ['hold a', 'hold b', 'draw', 'release', 'settle', 'grace']
  const choice = fc.tuple(fc.constantFrom(...actions), fc.nat(2))
  const choices = fc.sample(choice, { seed: 10, numRuns: 3000 })
  const steps = []
  const held = []
  let taken = 0
  for (const [action, pick] of choices) {
    const at = pick % held.length
    if (action.startsWith('hold')) {
      if (held.length === 2) continue
      steps.push(action)
      held.push(taken++)
    } else if (action === 'settle' || action === 'grace') steps.push(action)
    else if (held.length > 0) {
      steps.push(`${action} ${held[at]}`)
      if (action === 'release') held.splice(at, 1)
    }
  }
  const log = play(...steps, ...held.map((hold) => `release ${hold}`), 'grace')

  for (const file of ['a', 'b']) {
    const story = log.filter((line) => line.endsWith(` ${file}`))
    const initials = story.map((line) => line.slice(0, 2)).join('')
    expect(initials).toMatch(/^(op(dr)+cl){10,}$/)
  }
})
