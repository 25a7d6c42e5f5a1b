import antfu from '@antfu/eslint-config';

const APPS = ['hub', 'mobile', 'server'];
const TESTS = ['**/*.test.*', '**/test/**'];

/** Apps import packages, never each other, and only tests reach into dev/. */
function boundary(folder, barredApps) {
  const patterns = [
    { regex: String.raw`^(@porchlight/dev|(\.\./)+(dev|e2e|bench)/)`, message: 'Shipped code takes its stand-ins as arguments.' },
    { regex: String.raw`^(@porchlight/|(\.\./)+apps/)(${barredApps.join('|')})(/|$)|^(\.\./)+(${barredApps.join('|')})/src/`, message: 'Share it through a package.' },
  ];
  return {
    files: [`${folder}/**/*.{js,ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns },
      ],
    },
  };
}

export default antfu(
  {
    react: {
      files: ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    },
    typescript: true,
    markdown: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['apps/server/migrations', '**/uniwind-types.d.ts'],
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    rules: {
      'max-params': ['error', 3],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.d.ts'],
    rules: {
      'ts/consistent-type-definitions': ['error', 'type'],
      'ts/no-explicit-any': 'error',
    },
  },
  {
    files: [
      'apps/*/build.ts',
      'apps/*/src/main.ts',
      'bench/**',
      'dev/**',
      'e2e/**',
    ],
    rules: { 'antfu/no-top-level-await': 'off', 'no-console': 'off' },
  },
  ...APPS.map(app => boundary(`apps/${app}`, APPS.filter(other => other !== app))),
  boundary('packages', APPS),
);
