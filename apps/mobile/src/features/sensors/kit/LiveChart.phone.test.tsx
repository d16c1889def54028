import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Path } from 'react-native-svg';
import { LiveChart } from './LiveChart';

test('new points are drawn as one line, in one commit', () => {
  jest.useFakeTimers();
  const onCommit = jest.fn();
  const chart = (points: number[]) => (
    <Profiler id="chart" onRender={onCommit}>
      <LiveChart caption="Last 10 s" points={points} />
    </Profiler>
  );
  render(chart([0, 1]));
  const plot = screen.UNSAFE_root.find(({ props }) => props.onLayout);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 990 } } });
  onCommit.mockClear();

  screen.rerender(chart([0, 1, 0]));
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getByType(Path).props.d).toMatch(/^M0 (\S+) +L10 \S+ +L20 \1 *$/);
});
