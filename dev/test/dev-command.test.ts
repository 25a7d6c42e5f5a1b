// Runs `npm run dev -- --no-app` as a child process, on a temporary database and data directory.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { energyRoutes } from '@porchlight/contract/energy';
import { eventRoutes } from '@porchlight/contract/events';
import { SECOND } from '@porchlight/contract/limits';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createThrowawayDatabase } from '../database';
import { signIn } from '../people';
import { LOOPBACK, tryPort } from '../ports';

const REPOSITORY_ROOT = new URL('../..', import.meta.url);
const READY_MESSAGE = 'Ctrl-C stops everything.';
const STARTUP_TIMEOUT = 240 * SECOND;

function spawnDevCommand(env) {
  // `detached` creates a process group, which can be signalled as a terminal does on Ctrl-C.
  const child = spawn('npm', [
    'run',
    '--silent',
    'dev',
    '--',
    '--no-app',
  ], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      PORT: '0',
      CONSOLE_PORT: '0',
      ...env,
    },
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => output.stdout += chunk);
  child.stderr.on('data', chunk => output.stderr += chunk);
  return {
    child,
    output,
    closed: once(child, 'close'),
  };
}

async function startDevCommand(env) {
  const { child, output, closed } = spawnDevCommand(env);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', () => output.stdout.includes(READY_MESSAGE) && resolve(undefined));
    child.on('close', () => reject(new Error(`npm run dev exited during startup:\n${output.stderr}`)));
  });

  const getPrintedValue = label => output.stdout.match(new RegExp(`^ +${label}: +(.+)$`, 'm'))?.[1];
  let isRunning = true;
  return {
    output,
    getPrintedValue,
    signInAs(role) {
      const [email, password] = getPrintedValue(role).split(' / ');
      return signIn({
        url: getPrintedValue('Server'),
      }, { email, password });
    },
    async interrupt() {
      if (isRunning)
        process.kill(-child.pid, 'SIGINT');
      isRunning = false;
      await closed;
    },
  };
}

async function runUntilExit(env) {
  const { output, closed } = spawnDevCommand(env);
  const [exitCode] = await closed;
  return {
    exitCode,
    errorLines: output.stderr.trim().split('\n'),
  };
}

async function findDevice(person, name) {
  const { devices } = await person.snapshot();
  return devices.find(device => device.name === name);
}

describe('with a valid configuration', () => {
  let database;
  let env;
  let devCommand;

  async function readConsole(path) {
    const response = await fetch(devCommand.getPrintedValue('Console') + path);
    return response.json();
  }

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    // Only the name is reserved: the command must create the database itself.
    await database.drop();
    env = {
      DATABASE_URL: database.url,
      PORT: String(await tryPort(0)),
      DEV_DATA_DIR: mkdtempSync(join(tmpdir(), 'porchlight-dev-')),
    };
    devCommand = await startDevCommand(env);
  }, STARTUP_TIMEOUT);

  afterAll(async () => {
    await devCommand?.interrupt();
    await database.drop();
    rmSync(env.DEV_DATA_DIR, { recursive: true });
  });

  describe('first run', () => {
    it('prints an owner login for a home with every device type, rooms, scenes and automations', async () => {
      const owner = await devCommand.signInAs('Owner');

      const { role, devices, rooms, scenes, timers, rules } = await owner.snapshot();

      expect(role).toBe('owner');
      expect(new Set(devices.map(device => device.type))).toEqual(new Set([
        'light',
        'outlet',
        'motion',
        'contact',
        'remote',
      ]));
      for (const records of [rooms, scenes, timers, rules])
        expect(records).not.toHaveLength(0);
    });

    it('prints a member login for the sample home', async () => {
      const member = await devCommand.signInAs('Member');

      expect(await member.snapshot()).toMatchObject({
        role: 'member',
        home: { name: 'Sample home' },
      });
    });

    it('prints the ID of a connected, unclaimed hub', async () => {
      const [hubId] = devCommand.getPrintedValue('Hub ID').split(' ');

      expect(await readConsole(`/hubs/${hubId}`)).toMatchObject({ connected: true, homeName: null });
    });

    it('runs a sample rule when its door is opened in the console', async () => {
      const owner = await devCommand.signInAs('Owner');
      const { hub } = await owner.snapshot();
      const door = await findDevice(owner, 'Front door');

      await fetch(`${devCommand.getPrintedValue('Console')}/hubs/${hub.id}/devices/${door.zigbeeIeee}`, {
        method: 'PATCH',
        body: JSON.stringify({ contactOpen: true }),
      });

      await expect.poll(() => findDevice(owner, 'Hall light')).toMatchObject({
        state: { on: true },
      });
    });

    it('seeds a month of events and energy', async () => {
      const owner = await devCommand.signInAs('Owner');

      const { days, outlets } = await owner.call(energyRoutes.summary);
      const { events } = await owner.call(eventRoutes.list, {
        query: { before: days[0].end },
      });

      expect(outlets.map(outlet => outlet.days.slice(0, -1).includes(null))).toEqual([false, false, false, false]);
      expect(events.map(event => event.summary)).toContain('Front door opened');
    });

    it('delivers a command to a sample bulb', async () => {
      const owner = await devCommand.signInAs('Owner');
      const { id: deviceId } = await findDevice(owner, 'Ceiling light');

      const { hubId } = await owner.command({ deviceId, cluster: 'level', value: 80 });

      const { devices } = await readConsole(`/hubs/${hubId}`);
      expect(devices.find(device => device.name === 'Ceiling light').state).toMatchObject({ on: true, level: 80 });
    });
  });

  describe('after Ctrl-C and a restart', () => {
    let previousRun;
    let owner;
    let previousSnapshot;

    beforeAll(async () => {
      previousRun = devCommand;
      owner = await previousRun.signInAs('Owner');
      previousSnapshot = await owner.snapshot();
      await previousRun.interrupt();
      devCommand = await startDevCommand(env);
    }, STARTUP_TIMEOUT);

    it('has logged no error', () => {
      expect(previousRun.output.stderr + devCommand.output.stderr).toBe('');
    });

    it('serves the same home to an earlier session', async () => {
      const { home, hub, scenes, devices } = previousSnapshot;

      expect(await owner.snapshot()).toMatchObject({
        home,
        scenes,
        hub: { id: hub.id, online: true },
        devices: devices.map(({ id }) => ({ id, online: true })),
      });
    });

    it('controls a sample bulb without pairing it again', async () => {
      const { id: deviceId } = await findDevice(owner, 'Ceiling light');

      expect(await owner.command({ deviceId, cluster: 'level', value: 30 })).toMatchObject({ status: 'done' });
    });

    it('prints the same unclaimed hub ID', () => {
      expect(devCommand.getPrintedValue('Hub ID')).toBe(previousRun.getPrintedValue('Hub ID'));
    });
  });
});

describe('with an invalid configuration', () => {
  it('exits with one line when PostgreSQL is not running', async () => {
    const unusedPort = await tryPort(0);

    const result = await runUntilExit({ DATABASE_URL: `postgres://user:password@${LOOPBACK}:${unusedPort}/porchlight` });

    expect(result).toEqual({
      exitCode: 1,
      errorLines: [
        expect.stringMatching(/Cannot use PostgreSQL.*set DATABASE_URL/),
      ],
    });
  });

  it.each(['PORT', 'CONSOLE_PORT'])('exits with one line when %s is in use', async (variable) => {
    const server = createServer().listen(0, LOOPBACK);
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address();

    const result = await runUntilExit({
      [variable]: String(port),
    });

    expect(result).toEqual({
      exitCode: 1,
      errorLines: [
        expect.stringMatching(`Port ${port} is in use.*set ${variable} `),
      ],
    });
  });

  it.each(['PORT', 'DATABASE_URL'])('exits with one line when %s is malformed', async (variable) => {
    const result = await runUntilExit({ [variable]: 'invalid' });

    expect(result).toEqual({
      exitCode: 1,
      errorLines: [
        expect.stringMatching(`^${variable} must be`),
      ],
    });
  });
});
