import { standInCrypto } from '../../stand-ins/crypto';

export const browserCrypto = standInCrypto((length) =>
  crypto.getRandomValues(new Uint8Array(length))
);
