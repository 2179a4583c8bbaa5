import { z } from 'zod';

import { aliasSchema, countrySchema, emailSchema } from './profile';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

export const emailFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = emailFormSchema.extend({
  password: z.string().min(1, 'password_required'),
});

export const profileFormSchema = z.object({
  alias: aliasSchema,
  country: countrySchema,
  isAdultConfirmed: z.boolean().refine((isConfirmed) => isConfirmed, 'adult_confirmation_required'),
});

export const signUpFormSchema = profileFormSchema.extend({
  email: emailSchema,
  password: z
    .string()
    .min(PASSWORD_MIN_LENGTH, 'password_too_short')
    .max(PASSWORD_MAX_LENGTH, 'password_too_long'),
});

export type EmailFormValues = z.output<typeof emailFormSchema>;
export type SignInFormValues = z.output<typeof signInFormSchema>;
export type ProfileFormValues = z.output<typeof profileFormSchema>;
export type SignUpFormValues = z.output<typeof signUpFormSchema>;
