import { useReports, useSubmitReport } from '../../src/hooks/useReports';
import { runAction, TestDevice } from '../support/TestDevice';

test('a queued report is listed as waiting, even when the list has never loaded', async () => {
  const device = new TestDevice();
  device.api.connection = 'offline';
  const app = await device.launch(() => ({ list: useReports(), submit: useSubmitReport() }));
  await runAction(() =>
    app.current.submit({ targetType: 'job', targetId: 'job-1', reason: 'fraud' }, 'Wall'),
  );
  expect(app.current.list.items).toMatchObject([
    { targetName: 'Wall', reason: 'fraud', status: 'open', isWaiting: true },
  ]);
});
