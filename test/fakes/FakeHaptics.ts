import type { Haptics } from '../../src/interfaces/Haptics';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  triggerImpact(): void {
    this.impactCount += 1;
  }
}
