export const aadhaar = {} as const;
