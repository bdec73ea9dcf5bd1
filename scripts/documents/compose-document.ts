import { createEmbeddedFont } from './embedded-font'
import {
  type Destination,
  type OutlineEntry,
  writeNamedOutline,
  writeOutline,
} from './outline-tree'
import { markOperators } from './page-mark'
import {
  type ByteSink,
  createPdfWriter,
  type PdfWriter,
  ref,
} from './pdf-writer'

/** A page as it is shown. With `rotate` it is stored turned, and still reads upright. */
export interface PageShape {
  width: number
  height: number
  rotate?: 0 | 90 | 180 | 270
  /** Where the CropBox starts inside a larger MediaBox. */
  cropOrigin?: [number, number]
}

export const LETTER: PageShape = { width: 612, height: 792 }

/** Left, top, width and height in points, from the shown page's top left corner. */
export type Box = [number, number, number, number]

export interface PageCanvas extends PageShape {
  number: number
  /** `baseline` is measured down from the page's top. */
  text: (
    text: string,
    left: number,
    baseline: number,
    size: number,
    bold?: boolean,
  ) => void
  /** Content operators, in upright PDF space. */
  draw: (operators: string) => void
  fillWithJpeg: (bytes: Uint8Array, width: number, height: number) => void
  link: (box: Box, target: Destination | { url: string }) => void
}

export interface DocumentPlan {
  pageCount: number
  paint: (page: PageCanvas) => void
  shapeOf?: (pageNumber: number) => PageShape
  /** Kids for each node of the page tree. Left out, the tree is one flat list. */
  fanOut?: number
  outline?: OutlineEntry[]
  /** The outline gives names in place of pages. */
  hasNames?: boolean
  /** The number of a page whose object is not a page at all. */
  badPage?: number
}

const uprightMatrix = (shape: PageShape): number[] => {
  const { width, height, rotate = 0, cropOrigin: [x, y] = [0, 0] } = shape
  return {
    0: [1, 0, 0, 1, x, y],
    90: [0, 1, -1, 0, x + height, y],
    180: [-1, 0, 0, -1, x + width, y + height],
    270: [0, -1, 1, 0, x, y + width],
  }[rotate]
}

const storedPoint = (shape: PageShape, left: number, top: number): string => {
  const [a, b, c, d, e, f] = uprightMatrix(shape)
  const up = shape.height - top
  return `${a * left + c * up + e} ${b * left + d * up + f}`
}

const boxEntries = (shape: PageShape): string => {
  const { width, height, rotate = 0, cropOrigin } = shape
  const [across, up] = rotate % 180 ? [height, width] : [width, height]
  const [x, y] = cropOrigin ?? [0, 0]
  return (
    `/MediaBox[0 0 ${across + 2 * x} ${up + 2 * y}]` +
    (cropOrigin ? `/CropBox[${x} ${y} ${x + across} ${y + up}]` : '') +
    (rotate ? `/Rotate ${rotate}` : '')
  )
}

interface TreeNode {
  id: number
  pages: number
  kids: TreeNode[]
  parent?: number
}

/** The tree's inner nodes, the root last. */
const growTree = (
  pdf: PdfWriter,
  level: TreeNode[],
  fanOut: number,
): TreeNode[] => {
  const length = Math.ceil(level.length / fanOut)
  const above = Array.from({ length }, (_, index) => {
    const id = pdf.reserve()
    const kids = level.slice(index * fanOut, (index + 1) * fanOut)
    for (const kid of kids) kid.parent = id
    return { id, kids, pages: kids.reduce((sum, kid) => sum + kid.pages, 0) }
  })
  return length > 1 ? above.concat(growTree(pdf, above, fanOut)) : above
}

const parentEntry = ({ parent }: TreeNode): string =>
  parent ? `/Parent ${ref(parent)}` : ''

export const composeDocument = (plan: DocumentPlan, sink: ByteSink): void => {
  const { pageCount, fanOut = pageCount, outline = [] } = plan
  const shapeOf = plan.shapeOf ?? ((): PageShape => LETTER)
  const pdf = createPdfWriter(sink)
  const fonts = [
    createEmbeddedFont(pdf, '400Regular'),
    createEmbeddedFont(pdf, '700Bold'),
  ]
  const fontEntries = fonts.map(({ id }, n) => `/F${n} ${ref(id)}`).join('')
  const leaves = Array.from({ length: pageCount }, (): TreeNode => ({
    id: pdf.reserve(),
    pages: 1,
    kids: [],
  }))
  const branches = growTree(pdf, leaves, fanOut)

  const destinationOf = ({ page, top = 0 }: Destination): string =>
    `[${ref(leaves[page - 1].id)}/XYZ ${storedPoint(shapeOf(page), 0, top)} null]`

  const pageObject = (leaf: TreeNode, number: number): string => {
    const shape = shapeOf(number)
    const links: number[] = []
    let content = `${uprightMatrix(shape).join(' ')} cm\n`
    let picture = ''
    plan.paint({
      ...shape,
      number,
      draw: (operators) => {
        content += `${operators}\n`
      },
      text: (text, left, baseline, size, bold = false) => {
        const font = Number(bold)
        content += `BT /F${font} ${size} Tf ${left} ${shape.height - baseline} Td <${fonts[font].encode(text)}> Tj ET\n`
      },
      fillWithJpeg: (bytes, width, height) => {
        const entries = `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`
        picture = `/XObject<</Im0 ${ref(pdf.stream(entries, bytes))}>>`
        content += `q ${shape.width} 0 0 ${shape.height} 0 0 cm /Im0 Do Q\n`
      },
      link: ([left, top, width, height], target) => {
        const corners = `${storedPoint(shape, left, top + height)} ${storedPoint(shape, left + width, top)}`
        const action =
          'url' in target
            ? `/A<</S/URI/URI<${Buffer.from(target.url).toString('hex')}>>>`
            : `/Dest${destinationOf(target)}`
        links.push(
          pdf.object(
            `<</Type/Annot/Subtype/Link/Border[0 0 0]/Rect[${corners}]${action}>>`,
          ),
        )
      },
    })
    content += markOperators(number, shape.width, shape.height)
    const annotations = links.length
      ? `/Annots[${links.map(ref).join(' ')}]`
      : ''
    return (
      `<</Type/Page${parentEntry(leaf)}${boxEntries(shape)}${annotations}` +
      `/Resources<</Font<<${fontEntries}>>${picture}>>/Contents ${ref(pdf.deflated(content))}>>`
    )
  }

  leaves.forEach((leaf, index) => {
    const number = index + 1
    const body =
      number === plan.badPage ? '(damaged)' : pageObject(leaf, number)
    pdf.object(body, leaf.id)
  })
  for (const node of branches) {
    const kids = node.kids.map(({ id }) => ref(id)).join(' ')
    pdf.object(
      `<</Type/Pages${parentEntry(node)}/Count ${node.pages}/Kids[${kids}]>>`,
      node.id,
    )
  }
  for (const font of fonts) font.embed()
  const write = plan.hasNames ? writeNamedOutline : writeOutline
  const contents = outline.length ? write(pdf, outline, destinationOf) : ''
  const root = branches[branches.length - 1]
  pdf.finish(pdf.object(`<</Type/Catalog/Pages ${ref(root.id)}${contents}>>`))
}
