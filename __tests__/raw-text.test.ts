import { spawnSync } from 'node:child_process'

const REFUSED = [
  "<View>{' '}<Glyph /></View>",
  '<View><Glyph /> <Glyph /></View>',
  '<Pressable>Open</Pressable>',
  '<Animated.View>{`${page}`}</Animated.View>',
  "<>{t('reader.zoom')}</>",
  "<View>{isOpen && 'Open'}</View>",
  '<View>{isOpen ? <Glyph /> : 0}</View>',
  '<View>{pages.length && <Glyph />}</View>',
]
const ALLOWED = [
  "<Label>Page{' '}{t('reader.zoom')}</Label>",
  "<View testID={'page'} role='button'>{kind === 'pen' && <Glyph />}</View>",
]

test('lint refuses text outside a text component, and nothing else', () => {
  const lines = [...REFUSED, ...ALLOWED]
  const { stdout } = spawnSync(
    process.execPath,
    [
      ...['node_modules/eslint/bin/eslint.js', '--format', 'json'],
      ...['--stdin', '--stdin-filename', 'components/sample.tsx'],
    ],
    { input: lines.join(';\n'), encoding: 'utf8' },
  )
  const refused = JSON.parse(stdout)[0]
    .messages.filter(({ ruleId }) => ruleId === 'no-restricted-syntax')
    .map(({ line }) => lines[line - 1])
  expect(refused).toEqual(REFUSED)
})
