export const apiOrigin = (): string => location.origin;
