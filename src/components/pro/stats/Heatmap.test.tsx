import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { layOutDays } from '@/lib/pro/heatmap';
import { Heatmap } from './Heatmap';

const days = layOutDays('2027-01-01', Array(90).fill(0), 0);

test('a month label that the left edge would clip is left out', async () => {
  await renderScreen(() => <Heatmap days={days} onSelect={jest.fn()} />);

  fireEvent.scroll(screen.getByLabelText(/^Calendar/), {
    nativeEvent: { contentOffset: { x: 5 } },
  });

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(labels).toEqual(['Feb', 'Mar']);
});
