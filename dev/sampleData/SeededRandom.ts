const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD linear congruential generator. Equal seeds give equal sequences. */
export class SeededRandom {
  private state: number;

  /** `seed` is a non-negative integer. */
  constructor(seed: number) {
    this.state = (seed % (MODULUS - 1)) + 1;
    // The first value is close to 0 for every small seed.
    this.generateFraction();
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  generateBoolean(trueProbability: number): boolean {
    return this.generateFraction() < trueProbability;
  }

  /** Returns a version 4 UUID. */
  generateId(): string {
    const prefix = `${this.generateHex(8)}-${this.generateHex(4)}-4${this.generateHex(3)}`;
    return `${prefix}-8${this.generateHex(3)}-${this.generateHex(12)}`;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.generateInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items is empty');
    }
    return item;
  }

  private generateHex(digitCount: number): string {
    return this.generateInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  private generateFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
