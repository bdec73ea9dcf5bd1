import type { EngineReply, EngineRequest } from '@/@types/engine'

/** From the app to the page in the hidden WebView, as JSON. */
export type PageOrder =
  | { kind: 'start' | 'kill'; worker: number }
  | { kind: 'post'; worker: number; request: EngineRequest }

/** From that page to the app, as JSON. */
export type PageReport =
  | { kind: 'loaded' }
  | { kind: 'broken'; reason: string }
  | { kind: 'reply'; worker: number; reply: EngineReply }
