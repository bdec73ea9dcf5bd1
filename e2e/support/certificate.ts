import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** A fresh self-signed certificate for 127.0.0.1, as options for `https.createServer`. */
export const makeCertificate = () => {
  const cwd = mkdtempSync(join(tmpdir(), 'certificate-'))
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=loopback -addext subjectAltName=IP:127.0.0.1 -keyout key -out cert'
  try {
    execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe' })
    const read = (name: string) => readFileSync(join(cwd, name), 'utf8')
    return { key: read('key'), cert: read('cert') }
  } finally {
    rmSync(cwd, { recursive: true })
  }
}
