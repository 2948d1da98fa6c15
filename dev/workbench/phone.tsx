import { App } from '@cardlark/mobile/src/App';
import type { Platform } from '@cardlark/mobile/src/platform/platform';
import { systemClock } from '@cardlark/mobile/src/platform/systemClock';
import { companionOf } from '@cardlark/mobile/src/sync/companionOf';
import { createRoot } from 'react-dom/client';
import { simulatedRadio } from '../radio/bleManager';
import { browserDevices } from '../stand-ins/browser/browserDevices';
import { createPhoneHardware } from '../stand-ins/phoneHardware';
import { scaleText } from './largeText';
import { browserCrypto } from './model/browserCrypto';
import './phone.css';

// The dev entry: the real app, with a stand-in handed in for each native library.
const seat = window.parent.phoneSeat(window.name);
const hardware = await createPhoneHardware({
  os: seat.bluetooth.os,
  clock: systemClock,
  crypto: browserCrypto,
  saved: structuredClone(seat.saved),
});
const launch = hardware.launch();
const platform: Platform = {
  ...launch.platform,
  ...browserDevices({ hardware, launch, ...seat.surroundings }),
  radio: simulatedRadio(seat.bluetooth, launch.app),
};

window.addEventListener('pagehide', () => seat.detach(hardware));
scaleText(seat.settings.textScale);
createRoot(document.getElementById('root') as HTMLElement).render(<App platform={platform} />);
seat.attach({ hardware, launch, companion: () => companionOf(platform) });
