import type { ParseKeys } from 'i18next'

import type { HttpResponse } from '@/@types/http'
import { UPLOAD_SCRIPT, UPLOAD_STYLE } from '@/constants/upload-page'
import { i18next } from '@/i18n'

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  "connect-src 'self'",
  "frame-ancestors 'none'",
].join('; ')

const text = (key: Extract<ParseKeys, `transfer.${string}`>): string =>
  i18next.t(key).replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`)

/** The page that a computer gets, in the app's language. It loads nothing else. */
export const uploadPage = (code: string): HttpResponse => ({
  status: 200,
  headers: {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': POLICY,
  },
  body: `<!doctype html>
<html lang="${i18next.language}" dir="${i18next.dir()}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text('transfer.page.title')}</title>
<style>${UPLOAD_STYLE}</style>
<body
  data-base="/${code}/"
  data-not-pdf="${text('transfer.answer.notPdf')}"
  data-too-large="${text('transfer.answer.tooLarge')}"
  data-copy-failed="${text('transfer.answer.copyFailed')}">
<main>
  <h1>${text('transfer.page.title')}</h1>
  <p>${text('transfer.page.guide')}</p>
  <section>
    <button>${text('transfer.page.choose')}</button>
    <input type="file" accept=".pdf,application/pdf" multiple hidden>
    <p>${text('transfer.page.drop')}</p>
  </section>
  <ul aria-live="polite"></ul>
</main>
<script type="module">${UPLOAD_SCRIPT}</script>
</body>
</html>`,
})
