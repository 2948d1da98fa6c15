import { LANGUAGE_TAGS } from '@cardlark/mobile/src/localization/languages';
import type { ReactNode } from 'react';
import type { PhoneHardware } from '../../stand-ins/phoneHardware';
import type { PhoneSeat } from '../model/phoneSeat';
import { Choice, Toggle } from './controls';

const PERMISSIONS = ['bluetooth', 'camera', 'microphone'] as const;
const STORAGE = ['plenty', 'low', 'full'] as const;
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

/** What the system's Settings app would offer. */
export function PhoneSettingsForm({
  seat,
  hardware,
}: {
  seat: PhoneSeat;
  hardware: PhoneHardware;
}): ReactNode {
  const { settings, bluetooth } = seat;
  const freeMegabytes = (hardware.disk.capacity - hardware.disk.used) / 1e6;
  const storage = freeMegabytes > 1000 ? 'plenty' : freeMegabytes > 1 ? 'low' : 'full';
  const setting =
    <Value,>(apply: (value: Value) => unknown) =>
    (value: Value): void =>
      seat.changeSetting(() => apply(value));

  function setTextScale(scale: number): void {
    settings.textScale = scale;
    seat.restart();
  }

  return (
    <div className="controls settings">
      <Toggle
        label="Bluetooth on"
        on={bluetooth.on}
        onChange={setting((on) => bluetooth.setOn(on))}
      />
      {PERMISSIONS.map((name) => (
        <Toggle
          key={name}
          label={`Allow ${name}`}
          on={hardware.permissions[name].allowed}
          onChange={setting((on) => hardware.setPermission(name, on))}
        />
      ))}
      <Choice
        label="Storage"
        value={storage}
        options={STORAGE}
        onChange={setting((level) => hardware.setStorage(level))}
      />
      <Choice<string>
        label="Language"
        value={settings.language}
        options={LANGUAGE_TAGS}
        describe={(tag) => languageNames.of(tag)}
        onChange={setting((tag) => (settings.language = tag))}
      />
      <Choice
        label="Text size"
        value={settings.textScale}
        options={[1, 1.5, 2]}
        describe={(scale) => `${scale * 100}%`}
        onChange={setTextScale}
      />
      <Choice
        label="Width"
        value={settings.width}
        options={[390, 320]}
        onChange={setting((width) => (settings.width = width))}
      />
    </div>
  );
}
