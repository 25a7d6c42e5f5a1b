import { screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { SCREENS, TABS } from './routes';

const HEADING_BY_ROUTE = {
  Home: 'Test home',
  Scenes: 'Scenes',
  Automations: 'Automations',
  Activity: 'Activity',
  Settings: 'Settings',
  SignIn: 'Welcome home',
  SignUp: 'Join Porchlight',
  HubSetup: 'Hub setup',
  AddDevice: 'Add device',
  Rooms: 'Rooms',
  DeviceDetail: 'Lamp',
  SceneEditor: 'New scene',
  TimerEditor: 'New timer',
  RuleEditor: 'New sensor rule',
  Notifications: 'Notifications',
  Power: 'Power',
  HomeSettings: 'Name and location',
  Hub: 'Hub',
  Tariff: 'Tariff',
  Members: 'Members',
  Invitation: 'Join a home',
  Account: 'Account',
  ChangeEmail: 'Change e-mail address',
  ChangePassword: 'Change password',
  ConfirmEmail: 'Confirm your address',
  DeleteAccount: 'Delete account',
  ForgotPassword: 'Locked out?',
  ResetPassword: 'New password',
  LinkedServices: 'Linked services',
};

it.each(Object.entries({
  ...TABS,
  ...SCREENS,
}))('opens %s from its link', async (routeName, { path, access }) => {
  const lamp = buildDevice('light', { name: 'Lamp' });
  await renderApp({
    path: path.replace(/\/:\w+\?$/, '').replace(':deviceId', lamp.id),
    signedIn: access !== 'signedOut',
    snapshot: buildSnapshot({
      devices: [lamp],
    }),
  });
  expect(await screen.findByRole('heading', { name: HEADING_BY_ROUTE[routeName] ?? routeName })).toBeOnTheScreen();
});
