import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Services } from '../services/types';
import { parseInstallReferrer, parseInviteLink } from '../utils/inviteCode';
import { useServices } from './ServicesContext';

// A JSON string. An empty one records that the install referrer has been read and no code is pending.
const STORAGE_KEY = 'inviteCode';

interface InviteCodeState {
  /** The code for the next sign-up on this phone, or an empty string. */
  inviteCode: string;
  clearInviteCode(): void;
}

const InviteCodeContext = createContext<InviteCodeState | null>(null);

async function findLaunchCode(services: Services): Promise<string> {
  const linkCode = parseInviteLink((await Linking.getInitialURL()) ?? '');
  if (linkCode) return linkCode;
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedJson) return JSON.parse(storedJson);
  return parseInstallReferrer((await services.getInstallReferrer()) ?? '') ?? '';
}

/** Keeps the code of an opened invite link or a store install across restarts and sign-in. */
export function InviteCodeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [inviteCode, setInviteCode] = useState<string>();

  // A failure here or in the write below only means that the worker types the code.
  useEffect(() => {
    findLaunchCode(services).then(
      (code) => setInviteCode((newerCode) => newerCode ?? code),
      () => undefined,
    );
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const code = parseInviteLink(url);
      if (code) setInviteCode(code);
    });
    return () => subscription.remove();
  }, [services]);

  useEffect(() => {
    if (inviteCode === undefined) return;
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(inviteCode)).catch(() => undefined);
  }, [inviteCode]);

  const state = useMemo(
    () => ({ inviteCode: inviteCode ?? '', clearInviteCode: () => setInviteCode('') }),
    [inviteCode],
  );
  return <InviteCodeContext value={state}>{children}</InviteCodeContext>;
}

export function useInviteCode(): InviteCodeState {
  const state = useContext(InviteCodeContext);
  if (!state) throw new Error('useInviteCode requires an InviteCodeProvider');
  return state;
}
