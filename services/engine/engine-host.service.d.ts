import type { EngineHost } from '@/@types/engine'

export const engineHost: EngineHost
