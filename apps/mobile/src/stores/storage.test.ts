import storageV1 from '@/test/storage-v1.json';

/** Loads the stores as at app launch, over an MMKV instance that holds `entries`. */
function loadStores(entries) {
  jest.resetModules();
  const mmkv = jest.requireActual('react-native-mmkv').createMMKV();
  for (const [key, value] of Object.entries(entries)) {
    mmkv.set(key, typeof value === 'string'
      ? value
      : JSON.stringify(value));
  }
  jest.doMock('react-native-mmkv', () => ({
    createMMKV: () => mmkv,
  }));
  return {
    mmkv,
    ...jest.requireActual('./home-store'),
    ...jest.requireActual('./session-store'),
  };
}

it('reads the home cache in storage format 1', () => {
  expect(loadStores(storageV1).useHomeCache.getState()).toEqual(storageV1.home.state);
});

it('reads the session in storage format 1', () => {
  expect(loadStores(storageV1).useSession.getState()).toMatchObject(storageV1.session.state);
});

it('writes the home cache in storage format 1', () => {
  const { mmkv, useHomeCache } = loadStores({});
  useHomeCache.setState(storageV1.home.state);
  expect(JSON.parse(mmkv.getString('home'))).toEqual(storageV1.home);
});

it('keeps the session token out of MMKV', () => {
  const { mmkv, useSession } = loadStores({});
  useSession.setState({ ...storageV1.session.state, token: 'secret' });
  expect(JSON.parse(mmkv.getString('session'))).toEqual(storageV1.session);
});

it.each([
  ['truncated JSON', '{"version":1,"sta'],
  [
    'a value that fails the schema',
    {
      version: 1,
      state: {
        snapshot: { devices: 'none' },
      },
    },
  ],
])('starts with an empty cache after reading %s', (_, home) => {
  expect(loadStores({ home }).useHomeCache.getState()).toMatchObject({
    currentAt: null,
    snapshot: { home: null },
  });
});
