import { writeQrPayload } from '@cardlark/protocol';
import { toCanvas } from 'qrcode';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ChildDevice } from '../../child-device/childDevice';
import type { Workbench } from '../model/workbench';
import { CardBoard } from './CardBoard';
import { Toggle } from './controls';

function PairingCode({
  dev,
  code,
  valid,
}: {
  dev: string;
  code: string;
  valid: boolean;
}): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    canvas.current?.getContext('2d', { willReadFrequently: true });
    void toCanvas(canvas.current, writeQrPayload({ dev, code }), { width: 222 });
  }, [dev, code]);
  return (
    <div className="pairing">
      <p>Scan this on the caregiver’s phone, or type the code.</p>
      <canvas ref={canvas} className="qr" role="img" aria-label="QR code" />
      <strong>{code}</strong>
      {!valid && <p>This code has ended.</p>}
    </div>
  );
}

export function ChildPanel({
  bench,
  device,
}: {
  bench: Workbench;
  device: ChildDevice;
}): ReactNode {
  const { state, pairing } = device;
  const title = `${state.name}’s device`;

  function expire(): void {
    pairing?.expire();
    bench.changes.emit();
  }

  return (
    <section aria-label={title}>
      <div className="caption">
        <h2>
          {title} <small>simulated</small>
        </h2>
        {bench.phones.map(({ name }) => (
          <Toggle
            key={name}
            label={`In range of ${name}`}
            on={bench.air.inRange(name, state.name)}
            onChange={(on) => bench.setInRange(name, state.name, on)}
          />
        ))}
      </div>
      <div className="tablet">
        {pairing ? (
          <PairingCode dev={state.id} code={pairing.code} valid={pairing.valid} />
        ) : (
          <CardBoard device={device} library={state.library} />
        )}
      </div>
      <div className="controls">
        <button onClick={() => device.showCode()}>Show a new code</button>
        {pairing && <button onClick={expire}>Expire the code</button>}
        {pairing && <button onClick={() => device.hideCode()}>Back to the cards</button>}
      </div>
    </section>
  );
}
