import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { databaseOf } from '@/__tests__/stores/store-files'
import { readStrokes } from '@/services/ink/strokes.service'

const line = (x, ...heights) => heights.map((y) => ({ x, y, pressure: 0.5 }))

test("a notebook's stroke that 0.1.0 stored on the wrong side of a gap goes to its page", async () => {
  sqlite.database = databaseOf('0.1.0')
  const run = (sql, ...values) => sqlite.database.prepare(sql).run(...values)
  const page =
    "INSERT INTO notebookPages VALUES (?, 'pad', ?, 'blank', NULL, ?, 792)"
  run(page, 'wide', 0, 612)
  run(page, 'narrow', 1, 500)
  const draw = (id, ownerId, points) =>
    run(
      "INSERT INTO strokes VALUES (?, ?, 0, 'pen', '#000000', 1, ?, 1)",
      id,
      ownerId,
      JSON.stringify(points),
    )
  draw('hanging', 'wide', line(100, 700, 810))
  draw('downwards', 'wide', line(100, 795, 900.25))
  draw('upwards', 'narrow', line(100, -3, -200))

  const inkOn = async (ownerId) =>
    Object.fromEntries(
      (await readStrokes({ ownerId, pageIndex: 0 })).map(({ id, points }) => [
        id,
        points,
      ]),
    )
  expect(await inkOn('wide')).toEqual({
    hanging: line(100, 700, 810),
    upwards: line(156, 799, 602),
  })
  expect(await inkOn('narrow')).toEqual({ downwards: line(44, -7, 98.25) })
})
