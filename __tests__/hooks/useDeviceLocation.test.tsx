import { act, renderHook } from '@testing-library/react-native';

import { createApiClient } from '../../src/api/client';
import { ApiContext } from '../../src/contexts/ApiContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { LOCATION_TIMEOUT_MS, useDeviceLocation } from '../../src/hooks/useDeviceLocation';
import type { Position } from '../../src/services/types';
import { createFakeServices } from '../support/fakeServices';

const DELHI = { lat: 28.63, lng: 77.28 };

/** Starts locating. The position request settles only when reportPosition is called. */
function startLocating() {
  let resolvePosition: (position: Position | null) => void;
  const services = createFakeServices({
    location: { getPosition: () => new Promise((resolve) => (resolvePosition = resolve)) },
  });
  const api = createApiClient({ baseUrl: services.apiUrl });
  const findNearest = jest
    .spyOn(api, 'POST')
    .mockResolvedValue({ data: { name: 'Laxmi Nagar' }, response: new Response() });
  const onLocated = jest.fn();
  const { result, unmount } = renderHook(() => useDeviceLocation(onLocated), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ApiContext value={api}>{children}</ApiContext>
      </ServicesContext>
    ),
  });
  act(() => void result.current.locate());
  const reportPosition = (position: Position | null) => act(async () => resolvePosition(position));
  return { result, unmount, onLocated, findNearest, reportPosition };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('names the position after the nearest locality', async () => {
  const { onLocated, reportPosition } = startLocating();
  await reportPosition(DELHI);
  expect(onLocated).toHaveBeenCalledWith(DELHI, 'Laxmi Nagar');
});

test('reports the position without a name when the lookup fails', async () => {
  const { onLocated, findNearest, reportPosition } = startLocating();
  findNearest.mockRejectedValue(new Error('lookup failure'));
  await reportPosition(DELHI);
  expect(onLocated).toHaveBeenCalledWith(DELHI, undefined);
});

test('times out when the request never settles', () => {
  const { result } = startLocating();
  act(() => jest.advanceTimersByTime(LOCATION_TIMEOUT_MS));
  expect(result.current.status).toBe('unavailable');
});

test('reports a denied permission', async () => {
  const { result, reportPosition } = startLocating();
  await reportPosition(null);
  expect(result.current.status).toBe('denied');
});

test('refuses the position (0, 0)', async () => {
  const { result, onLocated, reportPosition } = startLocating();
  await reportPosition({ lat: 0, lng: 0 });
  expect(result.current.status).toBe('outsideIndia');
  expect(onLocated).not.toHaveBeenCalled();
});

test('uses a late position when nothing was typed', async () => {
  const { onLocated, reportPosition } = startLocating();
  act(() => jest.advanceTimersByTime(LOCATION_TIMEOUT_MS));
  await reportPosition(DELHI);
  expect(onLocated).toHaveBeenCalledTimes(1);
});

test('ignores a late position after cancel', async () => {
  const { result, onLocated, reportPosition } = startLocating();
  act(() => result.current.cancel());
  await reportPosition(DELHI);
  expect(onLocated).not.toHaveBeenCalled();
});

test('ignores a late position after a choice unmounted the picker', async () => {
  const { unmount, onLocated, reportPosition } = startLocating();
  unmount();
  await reportPosition(DELHI);
  expect(onLocated).not.toHaveBeenCalled();
});
