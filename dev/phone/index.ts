import { name } from '@cardlark/mobile/app.json';
import { createDevicePlatform } from '@cardlark/mobile/devicePlatform';
import { App } from '@cardlark/mobile/src/App';
import { createDatabase } from '@cardlark/mobile/src/platform/nativeDatabase';
import type { Platform } from '@cardlark/mobile/src/platform/platform';
import { createElement, Fragment, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { open } from 'react-native-nitro-sqlite';
import { DeviceDrawer } from './DeviceDrawer';
import { simulateNearbyChild } from './nearbyChild';

const phone = createDevicePlatform();
const nearby = simulateNearbyChild(
  phone,
  createDatabase({ open: (options) => open({ ...options, name: 'simulated-device.sqlite' }) })
);
const platform: Platform = { ...phone, ...nearby.bluetooth };

function Root(): ReactNode {
  return createElement(
    Fragment,
    null,
    createElement(App, { platform }),
    createElement(DeviceDrawer, { nearby })
  );
}

AppRegistry.registerComponent(name, () => Root);
