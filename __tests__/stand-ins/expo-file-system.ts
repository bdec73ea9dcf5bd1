/**
 * The native half of expo-file-system, on a temporary folder. The package's own
 * File, Directory and Paths run on top of it. It refuses what either platform's
 * source refuses, and has only the calls that the app makes.
 */
import { Buffer } from 'node:buffer'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

const root = fs.mkdtempSync(join(tmpdir(), 'phone-files-'))
const ROOMY = 64 * 2 ** 30

/** What a test may read or set. Writes use up `freeBytes`. */
export const disk = { root, freeBytes: ROOMY, openHandles: 0 }

export const removeDisk = () =>
  fs.rmSync(root, { recursive: true, force: true })

export const resetDisk = () => {
  removeDisk()
  for (const name of ['Documents', 'Caches', 'tmp'])
    fs.mkdirSync(join(root, name), { recursive: true })
  disk.freeBytes = ROOMY
}
resetDisk()

/** A full disk takes what fits. iOS words the error in the user's language. */
export const writeToDisk = (descriptor, bytes, position = null) => {
  const fits = Math.min(bytes.length, disk.freeBytes)
  disk.freeBytes -= fs.writeSync(descriptor, bytes, 0, fits, position)
  if (fits < bytes.length)
    throw new Error(
      process.env.EXPO_OS === 'ios'
        ? 'Die Datei konnte nicht gesichert werden.'
        : 'write failed: ENOSPC (No space left on device)',
    )
}

class FileHandle {
  offset = 0

  constructor(path, mode) {
    this.mode = mode
    this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+')
    disk.openHandles += 1
    if (mode === 'wt') fs.ftruncateSync(this.descriptor)
    if (mode === 'wa') this.offset = this.size
  }

  get size() {
    return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size
  }

  readBytes(length) {
    if (this.descriptor === null || !this.mode.includes('r'))
      throw new Error('Unable to read from a file handle')
    const bytes = new Uint8Array(length)
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset)
    this.offset += count
    return count === length ? bytes : bytes.slice(0, count)
  }

  writeBytes(bytes) {
    if (bytes.constructor.name !== 'Uint8Array')
      throw new Error('Cannot convert the argument')
    if (this.descriptor === null || this.mode === 'r')
      throw new Error('Unable to write to a file handle')
    writeToDisk(this.descriptor, bytes, this.offset)
    this.offset += bytes.length
  }

  close() {
    if (this.descriptor === null) return
    fs.closeSync(this.descriptor)
    this.descriptor = null
    disk.openHandles -= 1
  }
}

class FileSystemPath {
  constructor(uri) {
    this.path = fileURLToPath(uri).replace(/\/$/, '')
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false })
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.path).href
  }

  get exists() {
    return this.stats?.isFile() ?? false
  }

  get size() {
    return this.stats?.size ?? null
  }

  get lastModified() {
    return this.stats ? Math.floor(this.stats.mtimeMs) : null
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true })
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' })
  }

  write(content, { encoding, append }) {
    const descriptor = fs.openSync(this.path, append ? 'a' : 'w')
    try {
      writeToDisk(descriptor, Buffer.from(content, encoding))
    } finally {
      fs.closeSync(descriptor)
    }
  }

  open(mode = 'rw') {
    return new FileHandle(this.path, mode)
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path))
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8')
  }

  async copy(to) {
    const bytes = fs.readFileSync(this.path)
    const descriptor = fs.openSync(to.path, 'wx')
    try {
      writeToDisk(descriptor, bytes)
    } finally {
      fs.closeSync(descriptor)
    }
  }

  async move(to) {
    if (to.exists) throw new Error('Destination already exists')
    fs.renameSync(this.path, to.path)
    this.path = to.path
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${pathToFileURL(this.path).href}/`
  }

  get exists() {
    return this.stats?.isDirectory() ?? false
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return
    if (this.stats) throw new Error('Unable to create: it already exists')
    fs.mkdirSync(this.path, { recursive: intermediates })
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }))
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: pathToFileURL(join(root, 'Documents/')).href,
  cacheDirectory: pathToFileURL(join(root, 'Caches/')).href,
  get availableDiskSpace() {
    return disk.freeBytes
  },
}
