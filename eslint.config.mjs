import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import importSort from 'eslint-plugin-simple-import-sort'

// A folder may import from its own row and the rows below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  [
    'controllers/contents',
    'controllers/ink',
    'controllers/markup',
    'controllers/page-grid',
    'controllers/search',
    'controllers/ui',
    'controllers/viewport',
  ],
  ['services', 'i18n', 'modules'],
  ['controllers/stores'],
  ['utils', 'constants', '@types'],
]
const TOOLING = ['__tests__', 'e2e', 'bench', 'scripts']
// The one way up: a store persists itself through this.
const STORAGE_ADAPTER = 'services/storage/'

const filesIn = (folders) => folders.map((name) => `${name}/**/*.{ts,tsx}`)

const layerRules = LAYERS.map((folders, depth) => {
  const above = [...LAYERS.slice(0, depth).flat(), ...TOOLING].join('|')
  const except = folders.includes('controllers/stores')
    ? `(?!${STORAGE_ADAPTER})`
    : ''
  const patterns = [
    {
      regex: `^@/${except}(${above})(/|$)`,
      message: 'Calls go one way: see the layer map in ARCHITECTURE.md.',
    },
    { regex: '^\\.\\./', message: 'Import through "@/".' },
  ]
  return {
    files: filesIn(folders),
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
})

// A phone draws a string only inside a text component. A browser draws it anywhere.
const BOX =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Label|Text)$/])'
const STRING =
  ':matches(Literal[value=type(string)], Literal[value=type(number)], TemplateLiteral, CallExpression[callee.name="t"])'
const BRANCH = ':matches(ConditionalExpression, LogicalExpression)'
const rawText = [
  // JSX drops white space only where it spans lines.
  `${BOX} > JSXText[value=/\\S|^ +$/]`,
  `${BOX} > JSXExpressionContainer > ${STRING}`,
  `${BOX} > JSXExpressionContainer > ${BRANCH} > ${STRING}`,
  `${BOX} > JSXExpressionContainer > ${BRANCH} > ${BRANCH} > ${STRING}`,
  `${BOX} > JSXExpressionContainer > LogicalExpression[left.property.name="length"]`,
].map((selector) => ({ selector, message: 'Put text inside a Label.' }))

export default defineConfig([
  globalIgnores([
    'dist',
    '.expo',
    '.cache',
    'ios',
    'android',
    'test-results',
    '*-env.d.ts',
  ]),
  expo,
  prettier,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'max-lines': ['error', { max: 260, skipBlankLines: true }],
      // These parse every imported package to repeat what tsc checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: filesIn([...LAYERS.flat(), 'scripts']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
    },
  },
  layerRules,
  {
    files: filesIn(LAYERS.flat()),
    rules: { 'no-restricted-syntax': ['error', ...rawText] },
  },
  {
    files: ['*.config.ts', ...filesIn(['__tests__'])],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
