import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { nearestMark, type Mark, type Plot } from '../../chart/plot';
import { t } from '../../i18n';

// A screen reader's actions, and a browser's keys.
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  plot: Plot;
  cursor?: Mark;
  /** The cursor's time and prices, for a screen reader. */
  spoken?: string;
  onPick(mark: Mark): void;
}

export default function DragSurface({ plot, cursor, spoken, onPick }: Props) {
  const { marks } = plot;
  const index = cursor ? marks.indexOf(cursor) : marks.length - 1;
  // Android's locationX is unreliable once the finger has left the view.
  const leftEdge = useRef(0);

  function follow({ nativeEvent }: GestureResponderEvent) {
    onPick(nearestMark(plot, nativeEvent.pageX - leftEdge.current));
  }

  function begin(event: GestureResponderEvent) {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  }

  function step(name: string) {
    const move = STEPS[name];
    const mark = move && marks[cursor ? index + move : index];
    if (mark) {
      onPick(mark);
    }
  }

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('chart.label')}
      aria-valuemin={0}
      aria-valuemax={marks.length - 1}
      aria-valuenow={index}
      aria-valuetext={spoken}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={event => step(event.nativeEvent.actionName)}
      {...{ onKeyDown: (event: { key: string }) => step(event.key) }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      style={StyleSheet.absoluteFill}
    />
  );
}
