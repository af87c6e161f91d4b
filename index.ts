import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneDevices } from './src/phone/createPhoneDevices';

const devices = createPhoneDevices();

registerRootComponent(() => createElement(App, { devices }));
