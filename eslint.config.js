import reactNative from '@react-native/eslint-config/flat';
import tseslint from 'typescript-eslint';

const ELSEWHERE = ['stand-in', 'e2e', 'bench', 'test'];

// Each folder, and the folders that it may not import. Later rows replace
// earlier ones for the same file.
const BACKEND = [...ELSEWHERE, 'mobile'];
const MOBILE = [...ELSEWHERE, 'backend'];
const BARRED = {
  'contract/src': [...BACKEND, 'backend'],
  'stand-in/src': ['mobile', 'e2e', 'bench', 'test'],
  'backend/src': BACKEND,
  'backend/src/{jobs,services}': [...BACKEND, 'cli', 'routers'],
  'backend/src/db': [...BACKEND, 'cli', 'routers', 'jobs'],
  'backend/src/sources': [
    ...BACKEND,
    'cli',
    'routers',
    'jobs',
    'services',
    'db',
  ],
  'backend/src/core': [
    ...BACKEND,
    'cli',
    'routers',
    'jobs',
    'services',
    'db',
    'sources',
  ],
  'mobile/src': MOBILE,
  'mobile/src/components': [...MOBILE, 'screens'],
  'mobile/src/{alerts,api,billing,chart,config,i18n,platform,rates,store,sync,theme,utils}':
    [...MOBILE, 'screens', 'components', 'app'],
};

const boundaries = Object.entries(BARRED).map(([folder, barred]) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`,
            message: `${folder} may not depend on it: see docs/architecture.md.`,
          },
        ],
      },
    ],
  },
}));

export default tseslint.config(
  { ignores: ['dist', '.cache', 'data', 'mobile/android', 'mobile/ios'] },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactNative] },
  { ignores: ['mobile/**'], extends: [tseslint.configs.recommended] },
  ...boundaries,
  {
    rules: { curly: 'error', eqeqeq: ['error', 'always', { null: 'ignore' }] },
  },
);
