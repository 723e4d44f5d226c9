import type { Clock } from '../interfaces/Clock';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
};
