import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { type Palette, PALETTES } from '@/constants/theme'

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ')

export const UPLOAD_STYLE = `
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
body { max-width: 40rem; margin: 0 auto; padding: 2rem 1rem; font: 1rem/1.5 system-ui, sans-serif;
  background: var(--ground); color: var(--content) }
h1 { margin: 0; font-size: 1.5rem }
p { margin: .5rem 0 0; color: var(--muted) }
section { margin: 1.5rem 0 1rem; padding: 2.5rem 1rem; text-align: center;
  border: 1px dashed var(--outline); border-radius: 12px; background: var(--sunken) }
button { min-height: 44px; padding: 0 1.25rem; border: 0; border-radius: 22px; font: inherit;
  font-weight: 600; background: var(--accent); color: var(--inverse); cursor: pointer }
button:active { opacity: .6 }
ul { margin: 0; padding: 0 }
li { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
  gap: 0 1rem; padding: .75rem 0; border-bottom: 1px solid var(--line) }
b { font-weight: 600; overflow-wrap: anywhere }
progress { accent-color: var(--accent) }
.added { color: var(--success) }
.refused { color: var(--danger) }
`

/** It is text, because Hermes keeps no function's source. Files take turns. */
export const UPLOAD_SCRIPT = `
const { base, notPdf, tooLarge, copyFailed } = document.body.dataset
const picker = document.querySelector('input')
const make = (tag, props) => Object.assign(document.createElement(tag), props)
let lastTurn = Promise.resolve()

const send = (file, bar) => new Promise((resolve) => {
  if (!/\\.pdf$/i.test(file.name.trim())) return resolve([false, notPdf])
  if (file.size > ${LARGEST_FILE_BYTES}) return resolve([false, tooLarge])
  const request = new XMLHttpRequest()
  request.upload.onprogress = ({ loaded }) => (bar.value = loaded)
  request.onloadend = () => resolve([request.status === 201, request.responseText || copyFailed])
  request.open('PUT', base + encodeURIComponent(file.name))
  request.send(file)
})

const add = (file) => {
  const bar = make('progress', { max: file.size, value: 0, ariaLabel: file.name })
  const row = make('li')
  row.append(make('b', { textContent: file.name }), bar)
  document.querySelector('ul').append(row)
  lastTurn = lastTurn
    .then(() => send(file, bar))
    .catch(() => [false, copyFailed])
    .then(([isAdded, textContent]) =>
      bar.replaceWith(make('span', { textContent, className: isAdded ? 'added' : 'refused' })))
}

document.querySelector('button').onclick = () => picker.click()
picker.onchange = () => {
  Array.from(picker.files).forEach(add)
  picker.value = ''
}
ondragover = (event) => event.preventDefault()
ondrop = (event) => {
  event.preventDefault()
  Array.from(event.dataTransfer.files).forEach(add)
}
onbeforeunload = (event) => {
  if (document.querySelector('progress')) event.preventDefault()
}
`
