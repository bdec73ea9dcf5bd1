import './whole-phone'

import fs from 'node:fs'

import { shareAsync } from 'expo-sharing'

import {
  runUntil,
  untilSharp,
} from '@/__tests__/components/reader/phone-reader'
import {
  picked,
  picture,
} from '@/__tests__/services/notebook/notebook-fixtures'
import { camera } from '@/__tests__/stand-ins/camera'
import { willPick } from '@/__tests__/stand-ins/document-picker'
import { touchDown } from '@/__tests__/stand-ins/finger'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { serveLinks } from '@/e2e/support/link'
import { ACCOUNT, startWebDav } from '@/e2e/support/webdav-server'

import {
  layOut,
  peek,
  press,
  resize,
  see,
  startApp,
  type,
  visited,
} from './phone-user'

const MANUAL = smallDocument({
  pageCount: 3,
  lines: { 1: ['Tighten each bolt in turn', 'to the stated torque.'] },
  outline: [{ title: 'Assembly', page: 1 }],
})

const ROUTES = fs
  .readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => path.replace(/(\/index)?\.tsx$/, ''))

const share = async (button, fileName) => {
  await press(button)
  await runUntil(() => shareAsync.mock.lastCall?.[0].endsWith(fileName))
}

const organise = async () => {
  await see('No documents yet')
  willPick({ name: 'Pump.pdf', bytes: MANUAL })
  await press('library-add', 'add-import')
  await see('3 pages')
  await press('library-layout', 'library-sort', 'sort-name')
  await peek(['library-add', 'add-folder'], 'name-input', 'Cancel')
  await peek(['Actions for Pump', 'item-rename'], 'name-input', 'Cancel')
  await peek(['Actions for Pump', 'item-move'], 'Move here')
  await peek(['Actions for Pump', 'item-delete'], 'Delete “Pump”?', 'Cancel')
}

const read = async () => {
  await press('library-item')
  await layOut('pane-frame')
  await untilSharp()
  const finger = touchDown('select-text', { x: 135, y: 96 })
  await finger.move({ x: 30 })
  finger.lift()
  await press('Note')
  await type('note-input', '12 N·m')
  await press('Save')
  await see('mark-note')
  await press('reader-share', 'Notes as Markdown')
  await share('Share notes', 'Pump.md')
  await press('sheet-close')

  await peek('reader-contents', 'Assembly')
  await press('reader-search')
  await type('search-input', 'torque')
  await see('Result 1 of 1')
  await press('sheet-close', 'reader-bookmarks')
  await type('bookmark-name', 'Wiring')
  await peek(['Add bookmark', 'Rename Wiring'], 'name-input', 'Cancel')
  await press('sheet-close', 'reader-zoom', 'Fit width', 'page-indicator')
  await type('page-input', '2')
  await press('Go')
  await see('page 2 / 3')

  await press('reader-annotate')
  await see('ink-surface')
  await peek('tool-nib', 'Hex code')
  await peek('tool-ruler', 'ruler', 'tool-ruler')
  await press('tool-eraser', 'Area', 'tool-lasso', 'tool-laser', 'tool-pen-1')
  resize(1180, 820)
  await peek('reader-split', 'pane-right', 'reader-split')
  resize(390, 844)
  await press('reader-back')
}

const takeNotes = async () => {
  camera.granted = true
  camera.shoot = () => picked('shot.jpg', picture(30, 40).jpeg())
  await press('library-add', 'add-notebook', 'Cornell', 'Create')
  await layOut('pane-frame')
  await untilSharp()
  await press('reader-pages', 'Add page', 'Scan')
  await peek('Take photo', '1 page added', 'Done')
  await press('reader-pages')
  await layOut('Pages')
  await see('Page 2, Photo')
  await peek('Move page 1 to…', 'New page number', 'Cancel')
  await peek('Delete page 1', 'Delete page 1?', 'Cancel')
  await press('sheet-close', 'reader-share')
  await share('Share as PDF', 'Notebook.pdf')
  await press('reader-back', 'library-add', 'add-notebook')
  await press('Infinite whiteboard', 'Create')
  await layOut('pane-frame')
  await press('reader-pages', 'Back to the start', 'reader-back')
}

const transfer = async (origin) => {
  await peek(['library-add', 'add-wifi'], 'wifi-address', 'Back')
  await press('library-add', 'add-link')
  await type('link-url', `${origin}/Linked.pdf`)
  await press('link-start')
  await see('Actions for Linked')
}

const sync = async (url) => {
  await press('tab-sync', 'server-add')
  await type('server-url', url)
  await type('server-username', ACCOUNT.username)
  await type('server-password', ACCOUNT.password)
  await peek('server-local-folder', 'Sync into this folder')
  await peek('Back', 'Discard your changes?', 'Cancel')
  await peek('server-test', 'The connection works', 'server-save')
  await press('sync-now')
  await see('1 downloaded, 0 skipped, 0 failed')
  await peek('Sync log', 'sync-run', 'Back')
  await peek('Edit server', 'server-url', 'Back')
  await peek('Remove server', 'dialog-confirm', 'Cancel')
}

const adjust = async () => {
  await press('tab-settings')
  await peek('setting-pen-1', 'Hex code')
  await peek(['setting-about', 'abort-controller'], /hereby granted/)
  await press('Back', 'setting-clear-cache')
  await see('Cache cleared')
  await press('setting-language', 'language-ru', 'tab-library')
  await see(/3 страницы/)
}

let site
let dav

beforeAll(async () => {
  site = await serveLinks((_, response) => response.end(MANUAL))
  dav = await startWebDav()
  dav.put('/Valve.pdf', MANUAL)
})
afterAll(() => [site, dav].forEach((server) => server.close()))

test('a walk through every route and its sheets logs no error', async () => {
  const errors = jest.spyOn(console, 'error')
  await startApp()
  await organise()
  await read()
  await takeNotes()
  await transfer(site.origin)
  await sync(dav.url)
  await adjust()
  expect([...visited].sort()).toEqual([...ROUTES].sort())
  expect(errors).not.toHaveBeenCalled()
}, 600_000)
