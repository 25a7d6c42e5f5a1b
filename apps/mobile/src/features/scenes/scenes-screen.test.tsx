import { randomUUID } from 'node:crypto';
import { LIMITS } from '@porchlight/contract/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const lamp = buildDevice('light', { name: 'Lamp' });
const lampItem = {
  deviceId: lamp.id,
  on: true,
  level: 40,
  hue: null,
  sat: null,
  ctKelvin: 2700,
};
const offlineHub = {
  ...buildSnapshot().hub,
  online: false,
};

function buildScene(name, items = [lampItem]) {
  return {
    id: randomUUID(),
    homeId: lamp.homeId,
    name,
    items,
  };
}

function renderPath(path, snapshotOverrides = {}) {
  return renderApp({
    path,
    snapshot: buildSnapshot({
      devices: [lamp],
      ...snapshotOverrides,
    }),
    responses: {
      'POST /scenes': ({ body }) => buildScene(body.name, body.items),
    },
  });
}

describe('the Scenes tab', () => {
  it.each([
    ['owner', 'Save your first scene'],
    ['member', 'No scenes yet'],
  ])('shows the role %s the empty state "%s"', async (role, expected) => {
    await renderPath('scenes', { role });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('lets a member activate scenes but not edit them', async () => {
    await renderPath('scenes', {
      role: 'member',
      scenes: [
        buildScene('Dinner'),
      ],
    });
    expect(screen.getByRole('button', { name: 'Activate Dinner' })).toBeEnabled();
    expect(screen.queryAllByRole('button', { name: /Edit Dinner|Add scene/ })).toEqual([]);
  });

  it('disables Activate while the hub is offline', async () => {
    await renderPath('scenes', {
      hub: offlineHub,
      scenes: [
        buildScene('Dinner'),
      ],
    });
    expect(screen.getByRole('button', { name: 'Activate Dinner' })).toBeDisabled();
  });

  it('disables Activate for a scene whose lights were all deleted', async () => {
    await renderPath('scenes', {
      scenes: [
        buildScene('Dinner', []),
      ],
    });
    expect(screen.getByText('No lights left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Activate Dinner' })).toBeDisabled();
  });

  it('disables Add scene at the limit and says why', async () => {
    await renderPath('scenes', {
      scenes: Array.from({ length: LIMITS.scenesPerHome }, (_, index) => buildScene(`Scene ${index}`)),
    });
    expect(screen.getByLabelText('Add scene')).toBeDisabled();
    expect(screen.getByText('A home can have 50 scenes')).toBeOnTheScreen();
  });
});

describe('the scene editor', () => {
  it('captures only the online lights when none is chosen', async () => {
    await renderPath('scene', {
      devices: [
        lamp,
        buildDevice('light', { online: false }),
        buildDevice('outlet'),
      ],
    });
    await fireEvent.changeText(screen.getByLabelText('Name'), 'Dinner');
    await fireEvent.press(screen.getByRole('button', { name: 'Capture current' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(requests.find(request => request.endpoint === 'POST /scenes')?.body).toEqual({
      name: 'Dinner',
      items: [lampItem],
    }));
  });

  it('disables Capture current while the hub is offline', async () => {
    await renderPath('scene', { hub: offlineHub });
    expect(screen.getByRole('button', { name: 'Capture current' })).toBeDisabled();
  });

  it('offers only lights', async () => {
    await renderPath('scene', {
      devices: [
        lamp,
        buildDevice('outlet'),
      ],
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Choose lights' }));
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Lamp');
  });

  it('shows the scene\'s settings, not the light\'s current state', async () => {
    const scene = buildScene('Dinner', [
      {
        ...lampItem,
        level: 75,
        hue: 272,
        sat: 85,
        ctKelvin: null,
      },
    ]);
    await renderPath(`scene/${scene.id}`, {
      scenes: [scene],
    });
    await fireEvent.press(screen.getByText('75 % · Violet'));
    expect(await screen.findByRole('adjustable', { name: 'Colour wheel' })).toHaveAccessibilityValue({ now: 272 });
  });

  it('explains that a scene no longer exists', async () => {
    await renderPath(`scene/${randomUUID()}`);
    expect(screen.getByText('This scene was deleted')).toBeOnTheScreen();
  });
});
