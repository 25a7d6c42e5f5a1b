import type { Route } from './route';
import * as z from 'zod';
import { codeInput } from './codes';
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
  changeProfile: {
    method: 'PATCH',
    url: '/account',
    summary: 'Change the display name',
    access: 'user',
    body: z.object({ displayName: nameInput }),
    response: userSchema,
  },
  changePassword: {
    method: 'PUT',
    url: '/account/password',
    summary: 'Change the password and end every other session',
    access: 'user',
    body: z.object({ password: passwordInput, newPassword: newPasswordInput }),
  },
  requestPasswordReset: {
    method: 'POST',
    url: '/auth/forgot-password',
    summary: 'Send a reset code by e-mail; the response is the same for an address without an account',
    access: 'public',
    body: z.object({ email: emailInput }),
  },
  resetPassword: {
    method: 'POST',
    url: '/auth/reset-password',
    summary: 'Set a new password with a reset code, end every session, link and sent invitation, and sign in',
    access: 'public',
    body: z.object({ code: codeInput, password: newPasswordInput }),
    response: sessionSchema,
  },
  requestEmailConfirmation: {
    method: 'POST',
    url: '/account/confirmation',
    summary: 'Send a new confirmation code by e-mail',
    access: 'user',
  },
  confirmEmail: {
    method: 'POST',
    url: '/auth/confirm-email',
    summary: 'Confirm an e-mail address with its code',
    access: 'public',
    body: z.object({ code: codeInput }),
  },
  requestEmailChange: {
    method: 'POST',
    url: '/account/email-change',
    summary: 'Send a code to a new e-mail address; the account keeps its address until the code is used',
    access: 'user',
    body: z.object({ email: emailInput, password: passwordInput }),
  },
  changeEmail: {
    method: 'PUT',
    url: '/account/email',
    summary: 'Change the e-mail address with the code that was sent to the new one',
    access: 'user',
    body: z.object({ email: emailInput, code: codeInput }),
    response: userSchema,
  },
  previewDeletion: {
    method: 'GET',
    url: '/account/deletion',
    summary: 'The homes that deleting the account would delete',
    access: 'user',
    response: z.object({
      homes: z.array(z.object({
        id: idSchema,
        name: z.string(),
        otherMemberCount: z.int(),
      })),
    }),
  },
  remove: {
    method: 'DELETE',
    url: '/account',
    summary: 'Delete the account and the homes that it alone owns, and release their hubs',
    access: 'user',
    body: z.object({ password: passwordInput }),
  },
} as const satisfies Record<string, Route>;
