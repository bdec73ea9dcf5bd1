// On a phone a worklet is copied to the UI thread, where breaking one of these
// rules crashes the app. Jest and the browser have one thread, and forgive them.
import fs from 'node:fs'

import { parseSync, traverse } from '@babel/core'

const UI_HOOKS =
  /^use(Animated(Style|Props|Reaction)|DerivedValue|FrameCallback)$|^scheduleOnUI$/
const UI_PACKAGES =
  /^(react-native-(reanimated|worklets)|@shopify\/react-native-skia)$/

const programOf = (code, filename) => {
  const plugins = filename.endsWith('x')
    ? ['typescript', 'jsx']
    : ['typescript']
  let program
  traverse(
    parseSync(code, { filename, configFile: false, parserOpts: { plugins } }),
    {
      Program: (path) => void (program = path),
    },
  )
  return program
}

const programs = new Map()
const programAt = (file) => {
  if (!programs.has(file))
    programs.set(file, programOf(fs.readFileSync(file, 'utf8'), file))
  return programs.get(file)
}

const isGestureCallback = (call) => {
  let root = call.node
  while (root.callee ?? root.object) root = root.callee ?? root.object
  let chain = call
  while (['object', 'callee'].includes(chain.key)) chain = chain.parentPath
  return root.name === 'Gesture' && !`${chain}`.includes('.runOnJS(true)')
}

const isWorklet = (path) => {
  const { node, parentPath: call } = path
  if (node.body.directives?.some(({ value }) => value.value === 'worklet'))
    return true
  if (path.listKey !== 'arguments') return false
  return UI_HOOKS.test(call.node.callee.name) || isGestureCallback(call)
}

/** Whether a name stands for a function that cannot run on the UI thread. */
const isPlainFunction = (binding) => {
  if (!binding) return false
  if (binding.kind === 'module') {
    const from = binding.path.parent.source.value
    if (!from.startsWith('@/')) return !UI_PACKAGES.test(from)
    const file = ['.ts', '.tsx', '/index.ts']
      .map((end) => from.slice(2) + end)
      .find(fs.existsSync)
    const name = binding.path.node.imported?.name
    return isPlainFunction(programAt(file).scope.getBinding(name))
  }
  const { path } = binding
  const value = path.isVariableDeclarator() ? path.get('init') : path
  return value.isFunction() && !isWorklet(value)
}

const faultOf = (worklet, use) => {
  const binding = use.scope.getBinding(use.node.name)
  if (!binding || binding.path.isDescendant(worklet)) return null
  if (use.findParent((parent) => parent.isTSType())) return null
  if (use.key === 'callee' && isPlainFunction(binding)) return 'is no worklet'
  if (binding.kind !== 'module' && !binding.constant)
    return 'is copied, so it never changes'
  if (use.node.start < worklet.node.body.start) return 'is a default value'
  if (binding.path.node.start > worklet.node.end) return 'is defined too late'
  return null
}

const faultsIn = (program) => {
  const faults = []
  program.traverse({
    Function: (worklet) => {
      if (!isWorklet(worklet)) return
      worklet.traverse({
        ReferencedIdentifier: (use) => {
          const fault = faultOf(worklet, use)
          if (fault) faults.push(`${use.node.name} ${fault}`)
        },
      })
    },
  })
  return faults
}

test.each([
  ['const a = () => 1; useAnimatedStyle(() => a())', 'a is no worklet'],
  [
    "import { refuse } from '@/utils/common/outcome.helpers'; Gesture.Pan().onEnd(() => refuse())",
    'refuse is no worklet',
  ],
  [
    "let a = 1; a++; const f = () => { 'worklet'; return a }",
    'a is copied, so it never changes',
  ],
  ["const A = 1; const f = (b = A) => { 'worklet' }", 'A is a default value'],
  [
    "const f = () => { 'worklet'; return A }; const A = 1",
    'A is defined too late',
  ],
])('the check finds the fault in: %s', (code, fault) => {
  expect(faultsIn(programOf(code, 'sample.ts'))).toEqual([fault])
})

test("the app's worklets can run on the UI thread", () => {
  const files = [
    'app',
    'components',
    'controllers',
    'hooks',
    'services',
    'utils',
  ]
    .flatMap((folder) =>
      fs
        .readdirSync(folder, { recursive: true })
        .map((name) => `${folder}/${name}`),
    )
    .filter((file) => /(?<!\.web)\.tsx?$/.test(file))
    .filter((file) =>
      /worklet|reanimated|Gesture\./.test(fs.readFileSync(file, 'utf8')),
    )
  expect(files).not.toEqual([])
  expect(
    files.flatMap((file) =>
      faultsIn(programAt(file)).map((fault) => `${file}: ${fault}`),
    ),
  ).toEqual([])
})
