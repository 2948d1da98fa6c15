import { createElement, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { name } from './app.json';
import { createDevicePlatform } from './devicePlatform';
import { App } from './src/App';
import { createBleRadio } from './src/platform/bleRadio';
import type { Platform } from './src/platform/platform';

const device = createDevicePlatform();
const platform: Platform = {
  ...device,
  // Made late, because iOS asks for Bluetooth as soon as a manager exists.
  radio: createBleRadio(() => new BleManager(), device.clock),
};

function Root(): ReactNode {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(name, () => Root);
