// First, or Fast Refresh does not start in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import Root from '../Root.jsx';
import { billing } from './app/billing.js';
import { notifier } from './app/notifier.js';
import { reopenAs, requestedLogin } from './app/testLogin.js';

const DevRoot = () => <Root billing={billing} notifier={notifier} />;

if (requestedLogin) reopenAs(requestedLogin);
else registerRootComponent(DevRoot);
