import { serveFolder } from './static-server'

// A browser ties the library to the address, so the port never changes by itself.
const port = Number(process.env.PORT || 8417)

serveFolder('dist', port).then(
  ({ url }) => console.log(`\nPdf Reader Notebook is at ${url}`),
  (error: Error) => {
    console.error(`Cannot serve on port ${port}: ${error.message}`)
    console.error('Set PORT to use another. Each port has its own library.')
    process.exit(1)
  },
)
