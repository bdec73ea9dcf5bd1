import { engine } from '@/services/engine/engine.service'

// The workers load PDFium while the page is still busy with its first render.
engine.warmUp()

/** A browser runs the engine's workers without a view to hold them. */
export const EngineHost = (): null => null
