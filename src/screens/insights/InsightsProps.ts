import type { Insights } from '../../domain/insights/insights';

/** The props that the parts of the Insights screen share. */
export interface InsightsProps {
  insights: Insights;
}
