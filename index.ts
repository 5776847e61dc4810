import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAndroidPorts } from '@/adapters/createAndroidPorts';
import { App } from '@/App';
import { createServices } from '@/services/createServices';

// A density change remounts the React tree, and must not create the services a second time.
const services = createServices(createAndroidPorts());

registerRootComponent(() => createElement(App, { services }));
