// Gradle and Xcode make the release bundle through this file, which checks the
// build's settings and hands their arguments to Expo's bundler.
import { spawnSync } from 'node:child_process';
import { releaseProblems } from './releaseSettings';

const problems = releaseProblems(process.env);
if (problems.length > 0) {
  // Xcode lists lines that begin with "error:".
  problems.forEach(problem => console.error(`error: ${problem}`));
  process.exit(1);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export:embed', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      // With CI set, Expo keeps its cache, and an earlier build's address in it.
      CI: undefined,
      // Gradle reads no .env file, and the bundle must agree with the manifest.
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  },
);
process.exit(status ?? 1);
