import { fireEvent, screen } from '@testing-library/react-native';
import { buildRoom, buildSnapshot } from '@/test/fixtures';
import { mockResponse } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const rooms = [
  buildRoom('Hall', 0),
  buildRoom('Study', 1),
];

beforeEach(() => renderApp({
  path: 'rooms',
  snapshot: buildSnapshot({ rooms }),
}));

it('restores the order when a move fails', async () => {
  mockResponse(`PATCH /rooms/${rooms[1].id}`, {
    error: { code: 'internal', message: 'The move failed' },
  }, 500);
  await fireEvent.press(screen.getByRole('button', { name: 'Move Study up' }));
  expect(await screen.findByText('The move failed')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Edit / })[0]).toHaveAccessibleName('Edit Hall');
});

it('keeps the typed name when saving fails', async () => {
  mockResponse('POST /rooms', {
    error: { code: 'internal', message: 'The save failed' },
  }, 500);
  await fireEvent.press(screen.getByRole('button', { name: 'Add room' }));
  await fireEvent.changeText(await screen.findByLabelText('Room name'), 'Attic');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('The save failed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Attic');
});
