const wholeFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });
const paiseFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Formats amount with Indian grouping: ₹1,25,000, ₹427.50, −₹200. */
export function formatRupees(amount: number): string {
  const format = Number.isInteger(amount) ? wholeFormat : paiseFormat;
  return `${amount < 0 ? '−' : ''}₹${format.format(Math.abs(amount))}`;
}
