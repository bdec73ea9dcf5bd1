import {
  findLastPlace,
  forgetLastPlace,
  noteLastPlace,
} from '@/services/cache/last-place.service'

test('the 40 files that were noted last keep their place', () => {
  const files = Array.from({ length: 42 }, (_, n) => `library/${n}.pdf`)
  const note = (file) => noteLastPlace(file, 0, [612, 792, 3])
  files.slice(0, 40).forEach(note)
  note(files[0])
  forgetLastPlace(files[5])
  files.slice(40).forEach(note)
  expect(files.filter((file) => !findLastPlace(file))).toEqual([
    files[1],
    files[5],
  ])
})
