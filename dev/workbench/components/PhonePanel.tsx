import type { ReactNode } from 'react';
import type { PhoneSeat } from '../model/phoneSeat';
import { PhoneSettingsForm } from './PhoneSettingsForm';

export function PhonePanel({ seat }: { seat: PhoneSeat }): ReactNode {
  const { name, settings, bluetooth, running } = seat;
  return (
    <section aria-label={name} className="phone" style={{ width: settings.width + 20 }}>
      <div className="caption">
        <h2>
          {name} <small>{bluetooth.os === 'ios' ? 'iOS' : 'Android'}</small>
        </h2>
        <button aria-expanded={seat.inSettings} onClick={() => seat.showSettings(!seat.inSettings)}>
          Phone settings
        </button>
        <button onClick={() => seat.restart()}>Restart app</button>
      </div>
      {seat.inSettings && running && <PhoneSettingsForm seat={seat} hardware={running.hardware} />}
      <iframe
        key={seat.launches}
        title={name}
        name={name}
        src="/phone.html"
        allow="camera; microphone; autoplay"
        width={settings.width}
        height={settings.width < 390 ? 640 : 844}
      />
    </section>
  );
}
