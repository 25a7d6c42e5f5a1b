import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

describe('changing the e-mail address', () => {
  async function submitNewEmail() {
    await fireEvent.changeText(await screen.findByLabelText('New e-mail address'), ' New@Example.com ');
    await fireEvent.changeText(screen.getByLabelText('Current password'), 'long enough');
    await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  }

  it('sends the code with the normalised address', async () => {
    await renderApp({
      path: 'change-email',
      responses: { 'POST /account/email-change': undefined, 'PUT /account/email': USER },
    });
    await submitNewEmail();
    await fireEvent.changeText(await screen.findByLabelText('Code'), 'abcde-12345');
    await fireEvent.press(screen.getByRole('button', { name: 'Change address' }));
    await waitFor(() => expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen());
    expect(requests.flatMap(request => request.body ?? [])).toEqual([
      { email: 'new@example.com', password: 'long enough' },
      { email: 'new@example.com', code: 'ABCDE12345' },
    ]);
  });

  it('keeps the address when the user goes back to correct it', async () => {
    await renderApp({
      path: 'change-email',
      responses: { 'POST /account/email-change': undefined },
    });
    await submitNewEmail();
    await fireEvent.press(await screen.findByRole('button', { name: 'Wrong address? Change it' }));
    expect(await screen.findByLabelText('New e-mail address')).toHaveDisplayValue('new@example.com');
  });

  it('shows that the address is taken', async () => {
    await renderApp({ path: 'change-email' });
    mockResponse('POST /account/email-change', {
      error: { code: 'email_taken', message: 'Another account already uses that address', field: 'email' },
    }, 409);
    await submitNewEmail();
    expect(await screen.findByText('Another account already uses that address')).toBeOnTheScreen();
  });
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
