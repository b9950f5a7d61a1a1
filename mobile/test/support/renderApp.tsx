// The whole app under Jest, talking to a real demo backend over loopback.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { startDemo, type Demo } from '../../../e2e/support/demo';
import App from '../../App';
import { http } from '../../src/api/client';

const networkListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(state: string) => void>();
let network = { type: 'wifi', isConnected: true };

/** Call at the top of a file. Each test starts as a fresh install, online. */
export function withDemo(options?: Parameters<typeof startDemo>[0]) {
  const backend = {} as { demo: Demo };
  beforeAll(async () => {
    backend.demo = await startDemo(options);
  }, 180_000);
  beforeEach(async () => {
    http.defaults.baseURL = backend.demo.url;
    await AsyncStorage.clear();
    await setNetwork(true);
    await setAppState('active');
    jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
      networkListeners.add(listener);
      listener(network);
      return () => networkListeners.delete(listener);
    });
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
  afterAll(() => backend.demo?.stop());
  return backend;
}

/** Launches the app on what is stored; `screen.unmount()` quits it. */
export async function renderApp() {
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Changes only what the phone claims: the backend still answers. */
export function setNetwork(isConnected: boolean) {
  network = { type: isConnected ? 'wifi' : 'none', isConnected };
  return act(async () => [...networkListeners].forEach(each => each(network)));
}

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach(each => each(state)));
}
