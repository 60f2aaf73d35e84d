export const customItem = {} as const;
