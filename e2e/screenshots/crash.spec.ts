import { expect, test } from '../support/fixtures';
import { capture } from './capture';

test('crash', async ({ page, t, worker, openApp }) => {
  await page.route('**/jobs?*', (route) =>
    route.fulfill({ json: { items: [{ id: 'a job without its fields' }], nextCursor: null } }),
  );
  await openApp({ worker });
  await expect(page.getByText(t('navigation.crash.title'))).toBeVisible();
  await capture(page, 'crash');
});
