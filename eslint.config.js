import reactNative from '@react-native/eslint-config/flat';
import tseslint from 'typescript-eslint';

export default tseslint.config(
  { ignores: ['dist', '.cache', 'data', 'mobile/android', 'mobile/ios'] },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactNative] },
  { ignores: ['mobile/**'], extends: [tseslint.configs.recommended] },
  { rules: { curly: 'error', eqeqeq: 'error' } },
);
