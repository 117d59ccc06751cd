import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { devServices } from './services';

registerRootComponent(() => <App services={devServices} />);
