import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from '../../../src/components/common/Text';
import { fonts, foregrounds } from '../../../src/theme';

test.each([
  ['Mason', fonts.headline],
  ['राजमिस्त्री', fonts.devanagariBold],
])('the script of "%s" chooses its font', (text, fontFamily) => {
  render(<Text variant="title">{text}</Text>);
  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});

test.each(['मिस्त्री', 'पूर्ति', 'हूँ'])('%s has room for its marks in a tab label', (text) => {
  render(<Text variant="tab">{text}</Text>);
  const { lineHeight, fontSize } = StyleSheet.flatten(screen.getByText(text).props.style);
  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.5);
});

test('Devanagari has no letter spacing', () => {
  render(<Text variant="headline">काम</Text>);
  expect(StyleSheet.flatten(screen.getByText('काम').props.style).letterSpacing).toBeUndefined();
});

test('nested text keeps the size and colour of its parent', () => {
  render(
    <Text variant="small" tone="error">
      Pay <Text bold>₹900</Text>
    </Text>,
  );
  expect(screen.getByText('₹900')).toHaveStyle({ fontSize: 14, fontFamily: fonts.bold });
  expect(screen.getByText('₹900')).not.toHaveStyle({ color: foregrounds.default });
});
