// First, or Fast Refresh does not start in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import Root from '../Root.jsx';

registerRootComponent(Root);
