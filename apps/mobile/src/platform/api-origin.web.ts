export const apiOrigin = (): string => location.origin;

export const setApiOrigin: ((origin: string) => void) | undefined = undefined;
