import { createRoot } from 'react-dom/client';
import { config } from 'zod';
import { App } from '../src/app/App';

// The page's content security policy forbids the code generation that zod would try.
config({ jitless: true });

createRoot(document.getElementById('root') as HTMLElement).render(<App />);
