import { type Page } from '@playwright/test'

import { LANGUAGES } from '@/constants/languages'

/** Runs in the page. Lists each text or control on the screen that is not whole, and why. */
const findCuts = async (language: string) => {
  Object.defineProperty(navigator, 'languages', {
    value: [language],
    configurable: true,
  })
  window.dispatchEvent(new Event('languagechange'))
  for (let frame = 0; frame < 2; frame++)
    await new Promise(requestAnimationFrame)
  if (document.documentElement.lang !== language) return ['not translated']

  const CONTROL = 'button, input, [role=radio], [role=menuitem], [role=tab]'
  // A document's own words may be shortened, and the tabs scroll sideways.
  const EXEMPT = ['reader-viewport', 'outline-item', 'search-result']
    .map((id) => `[data-testid=${id}]`)
    .join()
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest(`${EXEMPT}, [role=tablist]:has([data-testid=reader-tab])`)
  const sticksOut = (box, { left, right }) =>
    box.left < left - 1 || box.right > right + 1
  const screen = { left: 0, right: document.documentElement.clientWidth }
  const cuts = []

  const range = document.createRange()
  const breaksWord = (node) =>
    [...node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\d]+/gu)].some(
      ({ 0: word, index }) => {
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        const tops = [...range.getClientRects()].map(({ top }) => top)
        return Math.max(...tops) - Math.min(...tops) > 4
      },
    )
  const faultOf = (node) => {
    const label = node.parentElement
    const hidesRest = getComputedStyle(label).overflowX !== 'visible'
    if (hidesRest && label.scrollWidth > label.clientWidth) return 'shortened'
    if (hidesRest && label.scrollHeight > label.clientHeight + 4)
      return 'shortened'
    range.selectNodeContents(node)
    const box = range.getBoundingClientRect()
    const control = label.closest(CONTROL)?.getBoundingClientRect()
    if (sticksOut(box, screen)) return 'off the screen'
    if (control && (sticksOut(box, control) || box.bottom > control.bottom + 4))
      return 'out of its control'
    if (breaksWord(node)) return 'broken in a word'
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  for (let node; (node = texts.nextNode());) {
    const fault =
      /[\p{L}\d]/u.test(node.data) &&
      isShown(node.parentElement) &&
      faultOf(node)
    if (fault) cuts.push(`"${node.data}" is ${fault}`)
  }

  for (const control of document.querySelectorAll(CONTROL)) {
    if (isShown(control) && sticksOut(control.getBoundingClientRect(), screen))
      cuts.push(`"${control.ariaLabel}" is off the screen`)
  }

  const ruler = document.createElement('canvas').getContext('2d')
  for (const field of document.querySelectorAll('input:placeholder-shown')) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(field)
    const room =
      field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight)
    ruler.font = font
    if (isShown(field) && ruler.measureText(field.placeholder).width > room + 1)
      cuts.push(`"${field.placeholder}" is too long for its field`)
  }
  return cuts
}

/** What is cut on the screen as it stands, in any language. It ends in English. */
export const cutsInAllLanguages = async (page: Page) => {
  const cuts: string[] = []
  for (const language of [...LANGUAGES.filter((is) => is !== 'en'), 'en']) {
    const found = await page.evaluate(findCuts, language)
    cuts.push(...found.map((cut) => `${language}: ${cut}`))
  }
  return cuts
}
