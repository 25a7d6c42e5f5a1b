import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { USER } from '@/test/fixtures';
import { mockResponse, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

it('leads an unconfirmed address from Account to its code field', async () => {
  await renderApp({
    path: 'account',
    responses: {
      'GET /account': {
        user: { ...USER, emailConfirmed: false },
        homes: [],
      },
    },
  });
  await fireEvent.press(await screen.findByText('Not confirmed'));
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

it('requests a reset for the normalised address', async () => {
  await renderApp({
    signedIn: false,
    path: 'forgot-password',
    responses: { 'POST /auth/forgot-password': undefined },
  });
  await fireEvent.changeText(await screen.findByLabelText('E-mail'), ' Owner@Example.com ');
  await fireEvent.press(screen.getByRole('button', { name: 'Send reset link' }));
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
  expect(requests).toMatchObject([
    {
      body: { email: 'owner@example.com' },
    },
  ]);
});

it('fills in the code from a reset link that arrives while the screen is open', async () => {
  await renderApp({ signedIn: false, path: 'reset-password' });
  await fireEvent.changeText(await screen.findByLabelText('New password'), 'a new password');
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => handleUrl({ url: 'porchlight://reset-password?code=ABCDE-12345' }));
  expect(await screen.findByDisplayValue('ABCDE-12345')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

it('stays signed in after a wrong current password', async () => {
  const { tokenStore } = await renderApp({ path: 'change-password' });
  mockResponse('PUT /account/password', {
    error: { code: 'wrong_password', message: 'That is not your current password', field: 'password' },
  }, 403);
  await fireEvent.changeText(await screen.findByLabelText('Current password'), 'wrong password');
  await fireEvent.changeText(screen.getByLabelText('New password'), 'a new password');
  await fireEvent.press(screen.getByRole('button', { name: 'Save new password' }));
  expect(await screen.findByText('That is not your current password')).toBeOnTheScreen();
  expect(tokenStore.clear).not.toHaveBeenCalled();
});

it('clears the token after deleting the account', async () => {
  const { tokenStore } = await renderApp({
    path: 'delete-account',
    responses: {
      'GET /account/deletion': { homes: [] },
      'DELETE /account': undefined,
    },
  });
  await fireEvent.changeText(await screen.findByLabelText('Current password'), 'long enough');
  await fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(tokenStore.clear).toHaveBeenCalled();
});
