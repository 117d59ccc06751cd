import { useEffect, useRef, useState } from 'react';

import { unwrap } from '../api/client';
import { useApi } from '../contexts/ApiContext';
import { useServices } from '../contexts/ServicesContext';
import type { Position } from '../services/types';
import { isInIndia } from '../utils/profileForm';

export const LOCATION_TIMEOUT_MS = 10_000;

type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable' | 'outsideIndia';

/**
 * Finds the phone's position and the name of the nearest locality, if there is one. A position
 * that arrives after the timeout is still reported, unless cancel was called or the caller unmounted.
 */
export function useDeviceLocation(onLocated: (position: Position, localityName?: string) => void) {
  const api = useApi();
  const { location } = useServices();
  const [status, setStatus] = useState<LocationStatus>('idle');
  const attemptRef = useRef<AbortController>(null);

  useEffect(() => () => attemptRef.current?.abort(), []);

  useEffect(() => {
    if (status !== 'locating') return;
    const timer = setTimeout(() => setStatus('unavailable'), LOCATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resolveLocation(signal: AbortSignal): Promise<LocationStatus> {
    const position = await location.getPosition();
    if (!position) return 'denied';
    if (!isInIndia(position)) return 'outsideIndia';

    // The position is usable without a name, which the worker can edit.
    const locality = await unwrap(
      api.POST('/localities/nearest', { body: position, signal }),
    ).catch(() => undefined);
    if (!signal.aborted) onLocated(position, locality?.name);
    return 'idle';
  }

  async function locate() {
    attemptRef.current?.abort();
    const attempt = new AbortController();
    attemptRef.current = attempt;
    setStatus('locating');
    const result = await resolveLocation(attempt.signal).catch(() => 'unavailable' as const);
    if (!attempt.signal.aborted) setStatus(result);
  }

  function cancel() {
    attemptRef.current?.abort();
    setStatus('idle');
  }

  return { status, locate, cancel };
}
