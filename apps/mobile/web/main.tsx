import { createRoot } from 'react-dom/client';
import { config } from 'zod';
import { App } from '../src/app/App';

// The page's content security policy forbids the code generation that zod would try.
config({ jitless: true });

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// It fetches every screen's code for use offline, so it waits until this page has its own.
const SERVICE_WORKER_DELAY_MS = 3000;
if (import.meta.env.PROD && 'serviceWorker' in navigator)
  setTimeout(
    () => navigator.serviceWorker.register('/service-worker.js').catch(() => undefined),
    SERVICE_WORKER_DELAY_MS,
  );
