import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { registerBackgroundHandlers } from '@/device/registerBackgroundHandlers';

const services = createDeviceServices();

registerBackgroundHandlers();
registerRootComponent(() => createElement(App, { services }));
