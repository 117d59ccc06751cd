import { fireEvent, render, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/errors';
import { PagedListView, type ListSource } from '../../../src/components/common/PagedListView';
import { Text } from '../../../src/components/common/Text';
import { i18n } from '../../../src/locales';

function renderList(source: Partial<ListSource<string>>) {
  const list = {
    items: undefined,
    error: null,
    refresh: jest.fn(),
    loadMore: jest.fn(),
    ...source,
  };
  render(
    <PagedListView
      testID="list"
      list={list}
      renderItem={({ item }) => <Text>{item}</Text>}
      getItemId={(item) => item}
      empty={<Text>Nothing here</Text>}
    />,
  );
  return list;
}

test('shows a skeleton until the first page arrives', () => {
  renderList({});
  expect(screen.getByLabelText(i18n.t('common.loading'))).toBeOnTheScreen();
});

test('shows the empty state for an empty page', () => {
  renderList({ items: [] });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('shows the cause when the first page fails', async () => {
  renderList({ error: new ApiError('timeout') });
  expect(await screen.findByText(i18n.t('errors.timeout'))).toBeOnTheScreen();
});

test('keeps its items when a later request fails', () => {
  renderList({ items: ['first'], error: new ApiError('timeout') });
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('requests the next page at the end of the list', () => {
  const { loadMore } = renderList({ items: ['first'], hasMore: true });
  fireEvent(screen.getByTestId('list'), 'endReached');
  expect(loadMore).toHaveBeenCalledTimes(1);
});

test('after a failure, requests the next page only on a tap', () => {
  const { loadMore } = renderList({
    items: ['first'],
    hasMore: true,
    error: new ApiError('offline'),
  });
  fireEvent(screen.getByTestId('list'), 'endReached');
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.loadMore') }));
  expect(loadMore).toHaveBeenCalledTimes(1);
});
