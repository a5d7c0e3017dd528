export const isWebAccount: boolean = true;

export const openWebPage = async (url: string): Promise<void> => location.assign(url);
