import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { ReadAloudPlayer } from './ReadAloudPlayer';

/** Creates a player that stops when its screen is left, unmounted or sent to the background. */
export function useOwnReadAloudPlayer(): ReadAloudPlayer {
  const { speech } = useServices();
  const [player] = useState(() => new ReadAloudPlayer(speech));
  // Undefined on the crash screen, which renders outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => navigation?.addListener('blur', player.stop), [navigation, player]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') player.stop();
    });
    return () => {
      subscription.remove();
      player.stop();
    };
  }, [player]);

  return player;
}
