import type { Route } from './route';
import * as z from 'zod';
import { emailInput, nameInput, newPasswordInput, passwordInput } from './typed-input';
import { idSchema, instantSchema, roleSchema } from './values';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
});

export const accountRoutes = {
  signUp: {
    method: 'POST',
    url: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    body: z.object({
      email: emailInput,
      password: newPasswordInput,
      displayName: nameInput.optional(),
    }),
    response: sessionSchema,
  },
  signIn: {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: emailInput, password: passwordInput }),
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
  },
  read: {
    method: 'GET',
    url: '/account',
    summary: 'The signed-in user and their homes',
    access: 'user',
    response: z.object({
      user: userSchema,
      homes: z.array(z.object({
        id: idSchema,
        name: z.string(),
        role: roleSchema,
      })),
    }),
  },
} as const satisfies Record<string, Route>;
