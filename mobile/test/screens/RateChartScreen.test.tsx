import { HOUR, MINUTE } from '@rates/contract';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Animated, I18nManager, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { renderApp, withDemo } from '../support/renderApp';

const backend = withDemo({ empty: true });

// Makes a minute one pixel.
const WIDTH = 24 * 60;
const LEFT_EDGE = 25;
const CHANGES = [
  { after: 0, buy: '48.10', sell: '48.20' },
  { after: 5 * MINUTE, buy: '48.1234', sell: '48.2234' },
  { after: 6 * HOUR - 5 * MINUTE, buy: '48.05', sell: '48.15' },
];

beforeAll(async () => {
  // The chart fades its labels in for longer than a test lasts.
  jest.spyOn(Animated, 'timing').mockReturnValue({ start() {}, stop() {} });
  for (const { after, buy, sell } of CHANGES) {
    await backend.demo.advanceClock(after);
    await backend.demo.setQuote('cib', 'USD', Number(buy), Number(sell));
  }
});

afterEach(() => {
  I18nManager.isRTL = false;
});

/** Where the last line's steps begin on screen, after every mirroring. */
function stepsOnScreen() {
  const path = screen.UNSAFE_getAllByType(Path).at(-1);
  let mirrored = false;
  for (let node = path; node; node = node.parent) {
    const { transform } = StyleSheet.flatten(node.props.style) ?? {};
    if (typeof node.type === 'string' && transform?.[0]?.scaleX === -1) {
      mirrored = !mirrored;
    }
  }
  return path.props.d
    .match(/(?<=[ML])[\d.]+/g)
    .filter((_, index) => index % 2 === 0)
    .map(x => (mirrored ? WIDTH - x : Number(x)));
}

async function openChart() {
  await renderApp();
  fireEvent.press(await screen.findByTestId('currency-USD'));
  const row = await screen.findByTestId('bank-cib');
  fireEvent.press(within(row).getAllByRole('button')[0]);
  fireEvent(await screen.findByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: WIDTH } },
  });
  return screen.getByRole('slider');
}

const tooltip = () => screen.getByTestId('chart-tooltip');

test.each([false, true])(
  'with isRTL %s, steps are spaced by time and a drag reads each exactly',
  async isRTL => {
    I18nManager.isRTL = isRTL;
    const surface = await openChart();
    const steps = stepsOnScreen();
    expect(steps.map(x => Math.round((x - steps[0]) / 5) * 5)).toEqual([
      0, 5, 360,
    ]);
    expect(steps[2]).toBeCloseTo(WIDTH, -1);

    fireEvent(surface, 'responderGrant', {
      nativeEvent: { pageX: LEFT_EDGE + 9, locationX: 9 },
    });
    CHANGES.forEach(({ buy, sell }, index) => {
      fireEvent(surface, 'responderMove', {
        nativeEvent: { pageX: LEFT_EDGE + steps[index] },
      });
      expect(tooltip()).toHaveTextContent(new RegExp(`شراء${buy}بيع${sell}$`));
    });
  },
);

test('a screen reader steps back through the points and stops at the first', async () => {
  const surface = await openChart();
  for (const { buy, sell } of [...CHANGES.toReversed(), CHANGES[0]]) {
    fireEvent(surface, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(surface).toHaveAccessibilityValue({
      text: new RegExp(`شراء ${buy}، بيع ${sell}$`),
    });
  }
});
