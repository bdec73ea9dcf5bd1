import http from 'node:http'

const servers = []

afterEach(() =>
  servers.splice(0).forEach((server) => server.close().closeAllConnections()),
)

/** Starts a server that ends with the test, and returns its origin. */
export const serve = (answer) =>
  new Promise((resolve) => {
    const server = http.createServer(answer)
    servers.push(server)
    server.listen(0, '127.0.0.1', () =>
      resolve(`http://127.0.0.1:${server.address().port}`),
    )
  })
