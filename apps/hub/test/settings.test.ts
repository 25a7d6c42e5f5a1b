import { homedir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readDataDir, readSettings } from '../src/host/settings';

const SERVER_URL = 'https://porchlight.example.com';

describe('the SERVER_URL setting', () => {
  it.each([
    'https://porchlight.example.com/',
    'http://localhost:4000/',
    'http://127.0.0.1:4000/',
    'http://[::1]:4000/',
    'http://10.1.2.3/',
    'http://172.31.255.1/',
    'http://192.168.1.20:4000/',
    'http://[fd00::1]/',
    'http://server.local/',
  ])('accepts %s', (url) => {
    expect(readSettings({ SERVER_URL: url }).serverUrl).toBe(url);
  });

  it('ignores case and surrounding spaces', () => {
    expect(readSettings({ SERVER_URL: ' HTTPS://Porchlight.Example.com ' }).serverUrl).toBe(`${SERVER_URL}/`);
  });

  it.each([
    'http://porchlight.example.com',
    'http://203.0.113.7',
    'http://[2001:db8::1]',
    'http://[::ffff:203.0.113.7]',
    'http://localhost.example.com',
    'http://192.168.1.20.example.com',
    'http://localhost@example.com',
  ])('requires TLS for %s', (url) => {
    expect(() => readSettings({ SERVER_URL: url })).toThrow('must start with https://');
  });

  it.each([
    undefined,
    '',
    'porchlight.example.com',
    'localhost:4000',
    'ws://localhost',
  ])('rejects %j with an example', (url) => {
    expect(() => readSettings({ SERVER_URL: url })).toThrow(/^Set SERVER_URL .* like https:/);
  });
});

describe('the Zigbee settings', () => {
  it('ignore surrounding spaces and the case of the adapter', () => {
    const { stick } = readSettings({ SERVER_URL, ZIGBEE_PORT: ' /dev/ttyUSB0 ', ZIGBEE_ADAPTER: 'ZStack ' });
    expect(stick).toEqual({ port: '/dev/ttyUSB0', adapter: 'zstack' });
  });

  it('treat an empty value as unset', () => {
    expect(readSettings({ SERVER_URL, ZIGBEE_PORT: '', ZIGBEE_ADAPTER: '' }).stick).toEqual({});
  });

  it.each([
    [
      { ZIGBEE_PORT: 'ttyUSB0' },
      'Set ZIGBEE_PORT',
    ],
    [
      { ZIGBEE_PORT: 'tcp://stick.local', ZIGBEE_ADAPTER: 'ember' },
      'Set ZIGBEE_PORT',
    ],
    [
      { ZIGBEE_PORT: 'tcp://stick.local:6638' },
      'needs ZIGBEE_ADAPTER',
    ],
    [
      { ZIGBEE_ADAPTER: 'sonoff' },
      'Set ZIGBEE_ADAPTER to one of zstack',
    ],
  ])('reject %j', (env, message) => {
    expect(() => readSettings({ SERVER_URL, ...env })).toThrow(message);
  });
});

describe('the HUB_DATA_DIR setting', () => {
  it.each([
    [
      undefined,
      join(homedir(), '.porchlight-hub'),
    ],
    [
      '~/hub',
      join(homedir(), 'hub'),
    ],
    ['data', '/srv/porchlight/data'],
    ['/var/lib/porchlight-hub', '/var/lib/porchlight-hub'],
  ])('resolves %j', (value, expectedPath) => {
    expect(readDataDir({ HUB_DATA_DIR: value, INIT_CWD: '/srv/porchlight' })).toBe(expectedPath);
  });
});
