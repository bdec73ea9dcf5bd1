import { blamesCertificate } from '@/utils/network/certificate.helpers'

test.each([
  'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'javax.net.ssl.SSLHandshakeException: Chain validation failed',
  'javax.net.ssl.SSLPeerUnverifiedException: Hostname nas.example not verified',
  'The certificate for this server is invalid.',
  'Das Zertifikat für diesen Server ist ungültig.',
  'このサーバの証明書が無効です。',
  'A TLS error caused the secure connection to fail.',
])('%s is about the certificate', (message) =>
  expect(blamesCertificate(`fetch failed: ${message}`)).toBe(true),
)

test.each([
  'java.net.UnknownHostException: Unable to resolve host "ssl.certificate.example"',
  'javax.net.ssl.SSLHandshakeException: SSL handshake aborted: I/O error during system call, Connection reset by peer',
  'Could not connect to the server.',
  'TypeError: Failed to fetch',
])('%s is not', (message) =>
  expect(blamesCertificate(`fetch failed: ${message}`)).toBe(false),
)
