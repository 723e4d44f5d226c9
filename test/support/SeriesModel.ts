import { range, sortBy } from 'es-toolkit';

/** `slot` is the period that the event fills, and `period` and `day` give its date. */
interface ModelEvent {
  slot: number | null;
  period: number;
  day: number;
  hasOwnData: boolean;
}

/** The rule uses days 1 to 3 of a period, so an event on this day was moved by itself. */
export const OWN_DAY = 4;
export const LAST_DAY = 6;

function getPosition({ period, day }: Pick<ModelEvent, 'period' | 'day'>): number {
  return period * 10 + day;
}

/**
 * Predicts the dates of a series from numbered periods, without the app's code. Period 0 starts on
 * Monday 2027-02-01.
 */
export class SeriesModel {
  events: ModelEvent[] = [];
  private readonly freq: string;
  private rule = { firstSlot: 0, interval: 1, day: 1 };
  private deletedSlots: number[] = [];
  private nextSlot = 0;

  constructor(freq: string, lastSlot: number) {
    this.freq = freq;
    this.setUntil(lastSlot);
  }

  formatDate(period: number, day: number): string {
    const year = 2027 + (this.freq === 'yearly' ? period : 0);
    const monthIndex = 1 + (this.freq === 'monthly' ? period : 0);
    const dayOfMonth = 1 + day + (this.freq === 'weekly' ? period * 7 : 0);
    return new Date(Date.UTC(year, monthIndex, dayOfMonth)).toISOString().slice(0, 10);
  }

  listDates(): string[] {
    return this.events.map(({ period, day }) => this.formatDate(period, day)).sort();
  }

  moveFuture(target: ModelEvent, periodCount: number, day: number): void {
    const { period: origin } = target;
    const position = getPosition({ period: origin + periodCount, day });
    const isRefused = this.events.some(
      event => event !== target && position <= getPosition(event) && !this.isLater(event, target),
    );
    if (isRefused || position === getPosition(target)) {
      return;
    }
    const shiftSlot = (slot: number) => (slot >= origin ? slot + periodCount : slot);
    for (const event of this.events) {
      if (event.slot !== null && event.slot >= origin) {
        event.slot = shiftSlot(event.slot);
        Object.assign(event, event.day !== OWN_DAY && { period: event.slot, day });
      }
    }
    this.deletedSlots = this.deletedSlots.map(shiftSlot);
    this.nextSlot = this.nextSlot > origin ? shiftSlot(this.nextSlot) : this.nextSlot;
    const firstSlot = Math.max(...this.events.map(event => event.slot ?? 0));
    this.rule = { ...this.rule, firstSlot, day };
  }

  setInterval(target: ModelEvent, interval: number): void {
    this.rule = { firstSlot: target.period, interval, day: target.day };
    const unusedEvents = this.events.filter(
      event => this.isLater(event, target) && !this.isRuleSlot(event.period),
    );
    for (const event of this.events.filter(event => this.isLater(event, target))) {
      event.slot = unusedEvents.includes(event) ? null : event.period;
    }
    this.removeEvents(event => unusedEvents.includes(event) && !event.hasOwnData);
    this.nextSlot = target.period + 1;
  }

  setUntil(lastSlot: number): void {
    this.removeEvents(event => event.period > lastSlot && !event.hasOwnData);
    const usedSlots = [...this.deletedSlots, ...this.events.map(event => event.slot)];
    const addedEvents = range(this.nextSlot, Math.max(this.nextSlot, lastSlot + 1))
      .filter(slot => this.isRuleSlot(slot) && !usedSlots.includes(slot))
      .map(slot => ({ slot, period: slot, day: this.rule.day, hasOwnData: false }));
    this.events = sortBy([...this.events, ...addedEvents], [getPosition]);
    this.nextSlot = Math.max(this.nextSlot, ...addedEvents.map(({ slot }) => slot + 1));
  }

  removeRule(target: ModelEvent): void {
    this.removeEvents(event => this.isLater(event, target) && !event.hasOwnData);
  }

  deleteOne(target: ModelEvent): void {
    this.events = this.events.filter(event => event !== target);
    this.deletedSlots.push(target.slot ?? target.period);
  }

  deleteFuture(target: ModelEvent): void {
    this.removeEvents(event => event === target || this.isLater(event, target));
  }

  private isLater(event: ModelEvent, reference: ModelEvent): boolean {
    return getPosition(event) > getPosition(reference);
  }

  private isRuleSlot(slot: number): boolean {
    return (slot - this.rule.firstSlot) % this.rule.interval === 0;
  }

  private removeEvents(isRemoved: (event: ModelEvent) => boolean): void {
    const freedSlots = this.events.filter(isRemoved).flatMap(event => event.slot ?? []);
    this.nextSlot = Math.min(this.nextSlot, ...freedSlots);
    this.events = this.events.filter(event => !isRemoved(event));
  }
}
