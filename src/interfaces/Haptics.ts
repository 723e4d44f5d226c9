export interface Haptics {
  triggerImpact(): void;
}
