const indianFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });

/** Formats whole rupees with Indian grouping: ₹1,25,000. */
export function formatRupees(amount: number): string {
  return `₹${indianFormat.format(amount)}`;
}
