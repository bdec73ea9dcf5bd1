/** Android's message starts with the exception's class, and then has those of its causes. */
const JAVA_EXCEPTION = /\bjavax?\.(net|io|security)\./
const JAVA_REFUSAL =
  /Cert\w+Exception|SSLPeerUnverified|Chain validation|certificate\b/

/** iOS gives only a sentence, here in the app's languages. */
const APPLE_REFUSAL =
  /[cz]ertifi[ck]a|сертификат|証明書|인증서|证书|\b(SSL|TLS)\b/i

/** Whether a failed request's message says that the server's certificate was refused. */
export const blamesCertificate = (message: string): boolean =>
  JAVA_EXCEPTION.test(message)
    ? message.includes('javax.net.ssl') && JAVA_REFUSAL.test(message)
    : APPLE_REFUSAL.test(message)
