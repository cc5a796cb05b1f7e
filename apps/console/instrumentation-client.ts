import { z } from 'zod';

// Next runs this before any schema is built. The content security policy forbids zod's use of eval.
z.config({ jitless: true });
