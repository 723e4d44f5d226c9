export { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
