import { createContext, useContext, useState, type ReactNode } from 'react';

import { WelcomeSheet, type Welcome } from '../components/onboarding/WelcomeSheet';

const WelcomeContext = createContext<((welcome: Welcome) => void) | null>(null);

/** Shows the result of profile setup above the navigator, since saving unmounts the setup screen. */
export function WelcomeProvider({ children }: { children: ReactNode }) {
  const [welcome, setWelcome] = useState<Welcome | null>(null);
  return (
    <WelcomeContext value={setWelcome}>
      {children}
      {welcome && <WelcomeSheet {...welcome} onClose={() => setWelcome(null)} />}
    </WelcomeContext>
  );
}

export function useShowWelcome(): (welcome: Welcome) => void {
  const showWelcome = useContext(WelcomeContext);
  if (!showWelcome) throw new Error('useShowWelcome requires a WelcomeProvider');
  return showWelcome;
}
