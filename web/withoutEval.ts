import { config } from 'zod';

// The page's security policy forbids eval, and the browser reports even zod's test for it.
config({ jitless: true });
