import { apiUrl } from '../../app.json';
import { storage } from './storage';

export const apiOrigin = (): string => storage.read('api-origin') ?? apiUrl;
