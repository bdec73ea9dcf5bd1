import { spawnSync } from 'node:child_process'

const QUIET_TOOLS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  DEBIAN_FRONTEND: 'noninteractive',
}

/** Runs a program with its output on show, and tells whether it succeeded. */
export const runProgram = (program: string, ...args: string[]): boolean => {
  const { status, error } = spawnSync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_TOOLS },
    // Packages' programs are batch files there.
    shell: process.platform === 'win32',
  })
  if (error) console.error(`Cannot run ${program}: ${error.message}`)
  return status === 0
}
