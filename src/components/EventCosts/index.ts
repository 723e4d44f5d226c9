export { EventCosts, type EventCostsProps } from './EventCosts';
