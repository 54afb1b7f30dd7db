import { render, screen } from '@testing-library/react-native';
import { NumeralText } from './NumeralText';

test('units are smaller than digits', () => {
  render(<NumeralText variant="numeral">1 h 45 min</NumeralText>);

  expect(screen.getByText('min')).toHaveStyle({ fontSize: 14 });
});

test.each(['1,204', '2.8', '1 204'])('the separator of %s is not a unit', (number) => {
  render(<NumeralText variant="numeral">{number}</NumeralText>);

  expect(screen.getByText(number).children.join('')).toBe(number);
});
