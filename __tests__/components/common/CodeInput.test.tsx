import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeInput } from '../../../src/components/common/CodeInput';

function renderCodeInput() {
  const onFilled = jest.fn();
  function Form() {
    const [code, setCode] = useState('');
    return <CodeInput label="Code" value={code} onChange={setCode} onFilled={onFilled} />;
  }
  render(<Form />);
  const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Code'), text);
  return { onFilled, typeText };
}

test.each([
  ['012345', '012345'],
  ['123 456', '123456'],
  ['१२३४५६', '123456'],
])('reports "%s" once as %s', (text, expected) => {
  const { onFilled, typeText } = renderCodeInput();
  typeText(text);
  expect(onFilled.mock.calls).toEqual([[expected]]);
});

test('does not report five digits', () => {
  const { onFilled, typeText } = renderCodeInput();
  typeText('12345');
  expect(onFilled).not.toHaveBeenCalled();
});

test('does not report the code again after a seventh digit', () => {
  const { onFilled, typeText } = renderCodeInput();
  typeText('123456');
  typeText('1234567');
  expect(onFilled).toHaveBeenCalledTimes(1);
});

test('shows a Devanagari digit as a Latin one', () => {
  renderCodeInput().typeText('४');
  expect(screen.getByText('4')).toBeOnTheScreen();
});
