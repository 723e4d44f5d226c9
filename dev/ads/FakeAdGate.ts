import { delay } from 'es-toolkit';

import type { Settings } from '../../src/domain/settings/settings';
import type { AdGate } from '../../src/interfaces/AdGate';

/** Simulates an ad network. `FakeAdOverlay` draws its placeholder. */
export class FakeAdGate implements AdGate {
  readonly durationMs: number;
  /** On a phone, `setSystemAppearance` makes `system` follow the app. The preview assigns this. */
  appearance: Settings['appearance'] = 'system';
  private activeAdCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(durationMs = 1400) {
    this.durationMs = durationMs;
  }

  async showIfDue(): Promise<void> {
    this.setActiveAdCount(this.activeAdCount + 1);
    await delay(this.durationMs);
    this.setActiveAdCount(this.activeAdCount - 1);
  }

  readonly isAdVisible = (): boolean => this.activeAdCount > 0;

  /** Returns the function that unsubscribes. */
  readonly subscribeToVisibility = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private setActiveAdCount(activeAdCount: number): void {
    this.activeAdCount = activeAdCount;
    this.listeners.forEach(listener => listener());
  }
}
