export const suspension = {} as const;
