import { hostObject } from './quiet-module'

/** Has any member, and any call gives another of its kind. */
const blank = () =>
  hostObject(
    new Proxy(() => {}, {
      apply: () => blank(),
      get: (_, name) => {
        if (name === Symbol.toPrimitive) return () => 0
        const isProbe = typeof name !== 'string' || /^(then$|_|\$)/.test(name)
        return isProbe ? undefined : blank()
      },
    }),
  )

/** Skia loads, and draws nothing. The `phone-ink` test has its real pixels. */
export const installSkia = (app) => {
  app.SkiaApi = blank()
  app.SkiaViewApi = blank()
}
