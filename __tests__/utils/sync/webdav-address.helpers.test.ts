import {
  folderUrlOf,
  parseServerUrl,
  tidyDraft,
} from '@/utils/sync/webdav-address.helpers'

test.each([
  ['https://localhost', '', 'https://localhost/'],
  ['https://localhost', 'a%20b/1%FA', 'https://localhost/a%20b/1%25FA/'],
  [
    ' HTTP://LocalHost:80//dav/ \n',
    ' / a / b // ',
    'http://localhost/dav/a/b/',
  ],
  [
    'https:// localhost:8443 /C# docs',
    '100% #1?',
    'https://localhost:8443/C%23%20docs/100%25%20%231%3F/',
  ],
  [
    'localhost/caf%c3%a9/',
    'Pumps\\Old',
    'https://localhost/caf%C3%A9/Pumps/Old/',
  ],
])('%j and %j name the folder %s', (url, remotePath, expected) => {
  const draft = tidyDraft({ url, remotePath, username: '', password: '' })
  expect(folderUrlOf(draft).href).toBe(expected)
})

test.each(['', 'https://', 'ftp://localhost', 'file:///manuals', 'my server'])(
  '%j is no address of a server',
  (typed) => expect(parseServerUrl(typed)).toBeNull(),
)
