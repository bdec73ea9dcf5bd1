/** In points. A whiteboard's box only says where its view and its template start. */
export const PAPERS = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
  infinite: { width: 612, height: 792 },
}

/** The templates that repeat without end. The others are layouts of one page. */
export const RULINGS = ['blank', 'lined', 'grid', 'dotted'] as const

export const TEMPLATES = [
  ...RULINGS,
  'cornell',
  'todo',
  'weekly',
  'kanban',
  'swot',
] as const

export const TEMPLATE_LABEL = { size: 11, color: '#475569' }

export const COVERS = {
  blue: '#2f5fc4',
  green: '#2d7561',
  red: '#b4443c',
  yellow: '#dba32e',
  purple: '#6b4fa3',
  grey: '#475569',
}

/** About 230 dots to the inch on A4, within the texture size of every phone. */
export const PHOTO_LIMITS = { pixels: 5_000_000, side: 4096 }
export const PHOTO_QUALITY = 0.82

/** A PDF is put together in memory, which holds its photos twice. */
export const MOST_SHARED_PHOTO_MB = 200
