import { hostObject, quietModule } from './quiet-module'

const TEXT_VIEWS = /Text|TSpan/

const shadowNode = (fields) => hostObject({ ...fields })

/** A committed tree as a list, parents first, which is the order of mounting. */
const flatten = (nodes, parent) =>
  nodes.flatMap((node) => {
    const view = { ...node, parent }
    return [view, ...flatten(node.children, view)]
  })

/** React Native's renderer, without layout or pixels. It keeps the mounted views. */
export const installFabric = (machine, app) => {
  const animated = new Map()
  const listeners = []
  let mounted = new Map()
  let dispatch

  const commit = (_root, nodes) => {
    const before = mounted
    mounted = new Map(flatten(nodes).map((view) => [view.tag, view]))
    for (const view of mounted.values()) {
      if (before.has(view.tag)) continue
      if (view.name === 'RCTRawText' && !TEXT_VIEWS.test(view.parent.name))
        machine.report(`"${view.props.text}" stands outside any Text`)
      listeners.forEach((listener) => listener(view))
    }
  }

  const clone = (node, children, props) =>
    shadowNode({
      ...node,
      children: [...children],
      props: { ...node.props, ...props },
    })

  app.__nativeComponentRegistry__hasComponent = () => true
  app.RN$LegacyInterop_UIManager_getConstants = () => ({})
  app.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => {}
  app.nativeFabricUIManager = quietModule({
    createNode: (tag, name, _root, props, fiber) =>
      shadowNode({ tag, name, fiber, props: props ?? {}, children: [] }),
    cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
    cloneNodeWithNewChildren: (node) => clone(node, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes, child) => nodes.push(child),
    completeRoot: commit,
    registerEventHandler: (handler) => void (dispatch = handler),
  })

  const all = () => [...mounted.values()]
  return {
    all,
    byTestId: (id) => all().findLast(({ props }) => props.testID === id),
    onMount: (listener) => listeners.push(listener),
    animate: (tag, style) =>
      animated.set(tag, { ...animated.get(tag), ...style }),
    styleOf: ({ tag, props }) => ({ ...props, ...animated.get(tag) }),
    /** Sends a native event after a delay, if the view is still mounted. */
    send: ({ tag, fiber }, event, payload, delay = 0) =>
      machine.later(
        () => mounted.has(tag) && dispatch(fiber, event, payload),
        delay,
      ),
  }
}
