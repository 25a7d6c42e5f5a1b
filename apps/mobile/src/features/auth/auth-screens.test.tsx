import { fireEvent, screen } from '@testing-library/react-native';
import { USER } from '@/test/fixtures';
import { requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

it('stores the token and opens Home after signing in', async () => {
  const { tokenStore } = await renderApp({
    signedIn: false,
    responses: {
      'POST /auth/sign-in': { token: 'new-token', user: USER },
    },
  });
  await fireEvent.changeText(screen.getByLabelText('E-mail'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
  expect(tokenStore.write).toHaveBeenCalledWith('new-token');
});

it('rejects a short password on Sign up without a request', async () => {
  await renderApp({ signedIn: false, path: 'sign-up' });
  await fireEvent.changeText(screen.getByLabelText('E-mail'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'short');
  await fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
