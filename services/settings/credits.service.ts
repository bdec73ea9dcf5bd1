import type { Credit } from '@/@types/settings'

const sortName = ({ name }: Credit): string =>
  name.replace('@', '').toLowerCase()

/** The texts are long, so they load with the about page and not with the app. */
export const readCredits = async (): Promise<Credit[]> =>
  (await import('@/assets/licences.json')).default
    .flatMap(({ names, ...terms }) => names.map((name) => ({ name, ...terms })))
    .sort((a, b) => (sortName(a) < sortName(b) ? -1 : 1))
