export * from './clock';
export * from './crypto';
export * from './limits';
export * from './watchdog';

export * from './handshake/beacon';
export * from './handshake/childSide';
export * from './handshake/pairingCode';
export * from './handshake/phoneSide';

export * from './library/apply';
export * from './library/effects';
export * from './library/ops';
export * from './library/queries';
export * from './library/records';
export * from './library/sceneNames';
export * from './library/text';

export * from './media/receiver';
export * from './media/sender';
export * from './media/shelf';

export * from './wire/channel';
export * from './wire/pipe';
export * from './wire/session';
export * from './wire/sessionFrames';
export * from './wire/uuids';
