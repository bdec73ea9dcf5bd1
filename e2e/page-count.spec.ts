import { smallDocument } from '@/scripts/documents/small-document'

import { expect, importAndOpen, restartApp, test, visitPage } from './support'

for (const stated of [16, 10])
  test(`12 pages that are stated as ${stated} show as 12`, async ({ page }) => {
    const text = smallDocument({ pageCount: 12 }).toString('latin1')
    const buffer = Buffer.from(
      text.replace('/Count 12/', `/Count ${stated}/`),
      'latin1',
    )
    expect(buffer.includes(`/Count ${stated}/`)).toBe(true)
    await importAndOpen(page, { name: 'miscounted.pdf', buffer })
    await expect(page.getByTestId('page-indicator')).toContainText('/ 12')
    await visitPage(page, 11)
    await restartApp(page)
    await expect(page.getByTestId('page-indicator')).toContainText('11 / 12')
  })
