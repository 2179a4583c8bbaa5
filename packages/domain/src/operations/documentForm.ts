import { z } from 'zod';

const DOCUMENT_MAX_LENGTH = 100_000;

export const documentFormSchema = z.object({
  body: z.string().trim().min(1, 'document_required').max(DOCUMENT_MAX_LENGTH, 'document_too_long'),
});
