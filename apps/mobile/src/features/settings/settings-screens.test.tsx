import { fireEvent, screen } from '@testing-library/react-native';
import { buildSnapshot } from '@/test/fixtures';
import { requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

it('shows an owner the home\'s settings', async () => {
  await renderApp({ path: 'settings' });
  expect(await screen.findByRole('button', { name: 'Members' })).toBeOnTheScreen();
});

it('hides the home\'s settings from a member', async () => {
  await renderApp({
    path: 'settings',
    snapshot: buildSnapshot({ role: 'member' }),
  });
  expect(await screen.findByRole('button', { name: 'Leave this home' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Members' })).toBeNull();
});

it('ignores a member\'s deep link to an owner screen', async () => {
  await renderApp({
    path: 'hub',
    snapshot: buildSnapshot({ role: 'member' }),
  });
  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

it('shows the hub\'s ID and firmware', async () => {
  await renderApp({ path: 'hub' });
  expect(await screen.findByText('0123-4567-89AB')).toBeOnTheScreen();
  expect(screen.getByText('0.1.0')).toBeOnTheScreen();
});

it('asks before discarding an edited home name', async () => {
  await renderApp({ path: 'home-settings' });
  await fireEvent.changeText(await screen.findByLabelText('Home name'), 'Cottage');
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(await screen.findByLabelText('Home name')).toHaveDisplayValue('Cottage');
});

it('rejects a tariff that is not a number without a request', async () => {
  await renderApp({ path: 'tariff' });
  await fireEvent.changeText(await screen.findByLabelText('Price per kWh'), 'thirty');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/^Enter the price of one kWh/)).toBeOnTheScreen();
  expect(requests.map(request => request.endpoint)).not.toContain('PATCH /home');
});
