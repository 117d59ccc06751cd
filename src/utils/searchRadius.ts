export const SEARCH_RADII = [5, 10, 25, 50] as const;

/** Kilometres. */
export type SearchRadius = (typeof SEARCH_RADII)[number];

/**
 * Returns the smallest radius above `radius` that has jobs, or the next radius when none is known
 * to have any. Returns undefined for the largest radius.
 */
export function chooseWiderRadius(
  radius: SearchRadius,
  hasJobs: (radius: SearchRadius) => boolean,
): SearchRadius | undefined {
  const widerRadii = SEARCH_RADII.filter((candidate) => candidate > radius);
  return widerRadii.find(hasJobs) ?? widerRadii[0];
}
