export const BLE_UUIDS = {
  /** Advertised while the child's pairing screen is open. */
  pairing: 'c4d1a2f0-7b3e-4c55-9a61-0e8f5d2b7a01',
  /** Advertised at all other times. */
  paired: 'c4d1a2f0-7b3e-4c55-9a61-0e8f5d2b7a02',
  service: 'c4d1a2f0-7b3e-4c55-9a61-0e8f5d2b7a10',
  write: 'c4d1a2f0-7b3e-4c55-9a61-0e8f5d2b7a11',
  notify: 'c4d1a2f0-7b3e-4c55-9a61-0e8f5d2b7a12',
} as const;
