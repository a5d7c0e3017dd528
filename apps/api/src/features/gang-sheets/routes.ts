import { arrangeHandler } from './arrange-sheets';

export const handlers = [arrangeHandler];
