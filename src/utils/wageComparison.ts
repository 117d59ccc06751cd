/** A smaller difference from the median is within the variation between employers. */
const MIN_SIGNIFICANT_DIFFERENCE_RUPEES = 25;

export interface WageComparison {
  level: 'above' | 'usual' | 'below';
  /** Rupees a day, never negative. */
  difference: number;
}

export function compareWage(dailyWage: number, medianWage: number): WageComparison {
  const difference = Math.abs(dailyWage - medianWage);
  if (difference < MIN_SIGNIFICANT_DIFFERENCE_RUPEES) return { level: 'usual', difference };
  return { level: dailyWage > medianWage ? 'above' : 'below', difference };
}
