export { EngineSurface as PageSurface } from '@/components/page/engine-surface'
