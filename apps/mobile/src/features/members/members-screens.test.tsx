import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSnapshot, USER } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

const homeId = buildSnapshot().home.id;
const owner = {
  id: randomUUID(),
  homeId,
  role: 'owner',
  status: 'active',
  invitedEmail: USER.email,
  userId: USER.id,
  displayName: USER.displayName,
  expiresAt: null,
};

function renderMembersWithInvitation(expiresAt) {
  const invitation = {
    id: randomUUID(),
    homeId,
    role: 'member',
    status: 'invited',
    invitedEmail: 'invitee@example.com',
    userId: null,
    displayName: null,
    expiresAt,
  };
  return renderApp({
    path: 'members',
    responses: {
      'GET /members': {
        members: [owner, invitation],
      },
    },
  });
}

it('shows an invitation\'s last day in the home\'s time zone', async () => {
  await renderMembersWithInvitation('2027-07-04T23:00:00.000Z');
  expect(await screen.findByText('Can accept until 5 July')).toBeOnTheScreen();
});

it('marks an expired invitation', async () => {
  await renderMembersWithInvitation('2027-06-30T10:00:00.000Z');
  expect(await screen.findByText(/^Expired/)).toBeOnTheScreen();
});

it('opens the invitation for an invited user without a home', async () => {
  await renderApp({
    snapshot: buildSnapshot({
      home: null,
      role: null,
      hub: null,
      today: null,
    }),
    responses: {
      'GET /invitations': { pendingCount: 1 },
    },
  });
  expect(await screen.findByLabelText('Invitation code')).toBeOnTheScreen();
});

it('keeps a deep link\'s code across sign-in', async () => {
  await renderApp({
    signedIn: false,
    path: 'invitation?code=ABCDE-12345',
    responses: {
      'POST /auth/sign-in': { token: 'new-token', user: USER },
    },
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'I already have an account' }));
  await fireEvent.changeText(screen.getByLabelText('E-mail'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByDisplayValue('ABCDE-12345')).toBeOnTheScreen();
});
