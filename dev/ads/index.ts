export { FakeAdGate } from './FakeAdGate';
export { FakeAdOverlay, type FakeAdOverlayProps } from './FakeAdOverlay';
