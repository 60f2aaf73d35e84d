export const featureRequest = {} as const;
