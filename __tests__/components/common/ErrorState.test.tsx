import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/errors';
import type { ErrorCode } from '../../../src/api/types';
import { ErrorState } from '../../../src/components/common/ErrorState';
import { i18n } from '../../../src/locales';

test('retries after a timeout', async () => {
  const onRetry = jest.fn();
  render(<ErrorState error={new ApiError('timeout')} onRetry={onRetry} />);
  fireEvent.press(await screen.findByRole('button', { name: i18n.t('common.retry') }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('gives the cause and no retry for a missing record', async () => {
  render(<ErrorState error={new ApiError('not_found', { status: 404 })} onRetry={jest.fn()} />);
  expect(await screen.findByText(i18n.t('errors.not_found'))).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('gives the general message for a code that this version does not know', async () => {
  render(<ErrorState error={new ApiError('newer_code' as ErrorCode, { status: 409 })} />);
  expect(await screen.findByText(i18n.t('errors.unknown'))).toBeOnTheScreen();
});
