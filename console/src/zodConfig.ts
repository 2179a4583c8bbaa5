import { z } from 'zod';

// Otherwise zod tests for `eval`, which the Content-Security-Policy blocks and reports.
// A schema reads this setting when it is created, so this module is imported before any schema.
z.config({ jitless: true });
