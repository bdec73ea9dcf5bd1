// Debian's rclone, Apache and nginx, each serving a temporary folder on loopback.
import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { ACCOUNT } from '@/e2e/support/webdav-server'
import { APACHE, NGINX, NGINX_DAV } from '@/scripts/system-packages'

const APACHE_MODULES = [
  'mpm_event',
  'auth_basic',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'dav',
  'dav_fs',
  'dir',
]

/** Started as root, the servers read as nobody. */
const writeForAll = (path, content) => {
  fs.writeFileSync(path, content)
  fs.chmodSync(path, 0o644)
  return path
}

const COMMANDS = {
  rclone: (home, address) => [
    'rclone',
    'serve',
    'webdav',
    `${home}/files`,
    `--addr=${address}`,
    `--user=${ACCOUNT.username}`,
    `--pass=${ACCOUNT.password}`,
    `--config=${writeForAll(`${home}/config`, '')}`,
    `--cache-dir=${home}`,
    '--dir-cache-time=0s',
  ],
  Apache: (home, address) => {
    const config = `
      ${APACHE_MODULES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
      ${process.getuid() === 0 ? 'User nobody\nGroup nogroup' : ''}
      ServerName 127.0.0.1
      Listen ${address}
      DefaultRuntimeDir ${home}
      PidFile ${home}/pid
      ErrorLog ${home}/log
      DocumentRoot ${home}/files
      <Directory ${home}/files>
        Dav On
        AuthType Basic
        AuthName Manuals
        AuthUserFile ${home}/users
        Require valid-user
      </Directory>`
    return [
      APACHE,
      '-DFOREGROUND',
      '-d',
      home,
      '-f',
      writeForAll(`${home}/config`, config),
    ]
  },
  nginx: (home, address) => {
    const config = `
      load_module ${NGINX_DAV};
      daemon off;
      pid ${home}/pid;
      events {}
      http {
        access_log off;
        ${['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${home}/temp;`).join('\n')}
        server {
          listen ${address};
          root ${home}/files;
          dav_ext_methods PROPFIND OPTIONS;
          auth_basic Manuals;
          auth_basic_user_file ${home}/users;
        }
      }`
    return [
      NGINX,
      '-e',
      'stderr',
      '-p',
      home,
      '-c',
      writeForAll(`${home}/config`, config),
    ]
  },
}

export const REAL_SERVERS = Object.keys(COMMANDS)

const freePort = async () => {
  const probe = net.createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

const isListening = (port) => {
  const socket = net.connect(port, '127.0.0.1')
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy())
}

export const startRealServer = async (name) => {
  const home = fs.mkdtempSync(join(tmpdir(), 'webdav-'))
  const makeFolder = (path) => {
    fs.mkdirSync(path, { recursive: true })
    for (let folder = path; folder.startsWith(home); folder = dirname(folder))
      fs.chmodSync(folder, 0o755)
  }
  makeFolder(`${home}/files`)
  const hash = createHash('sha1').update(ACCOUNT.password).digest('base64')
  writeForAll(`${home}/users`, `${ACCOUNT.username}:{SHA}${hash}\n`)

  const port = await freePort()
  const [program, ...args] = COMMANDS[name](home, `127.0.0.1:${port}`)
  // Apache signals its whole process group as it stops, so it gets its own.
  const child = spawn(program, args, {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  })
  let complaints = ''
  child.stderr.on('data', (text) => (complaints += text))
  await once(child, 'spawn')
  while (!(await isListening(port))) {
    if (child.exitCode !== null) throw new Error(`${name}: ${complaints}`)
    await sleep(25)
  }

  return {
    url: `http://127.0.0.1:${port}`,
    put: (path, bytes, modified = new Date(1_700_000_000_000)) => {
      const file = join(home, 'files', path)
      makeFolder(dirname(file))
      fs.utimesSync(writeForAll(file, bytes), modified, modified)
    },
    remove: (path) => fs.rmSync(join(home, 'files', path)),
    stop: async () => {
      child.kill()
      await once(child, 'close')
      fs.rmSync(home, { recursive: true })
    },
  }
}
