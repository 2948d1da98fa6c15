import type {
  BleError,
  BleManager,
  Characteristic,
  Device,
  ScanOptions,
  Subscription,
} from 'react-native-ble-plx';

export type ScanResult = Pick<
  Device,
  'id' | 'rssi' | 'localName' | 'serviceData' | 'serviceUUIDs' | 'overflowServiceUUIDs'
>;

export type BleListener<Value> = (
  error: Pick<BleError, 'errorCode'> | null,
  value: Value | null
) => void;

type Call<Method extends (...args: never[]) => unknown, Result = unknown> = (
  ...args: Parameters<Method>
) => Promise<Result>;

/** What the radio uses of react-native-ble-plx's manager, with only the results that it reads. */
export interface BleLibrary extends Pick<BleManager, 'state' | 'onStateChange' | 'stopDeviceScan'> {
  startDeviceScan(
    uuids: string[],
    options: ScanOptions,
    listener: BleListener<ScanResult>
  ): Promise<void>;
  connectToDevice: Call<BleManager['connectToDevice']>;
  discoverAllServicesAndCharacteristicsForDevice: Call<
    BleManager['discoverAllServicesAndCharacteristicsForDevice']
  >;
  requestMTUForDevice: Call<BleManager['requestMTUForDevice'], Pick<Device, 'mtu'>>;
  requestConnectionPriorityForDevice: Call<BleManager['requestConnectionPriorityForDevice']>;
  writeCharacteristicWithoutResponseForDevice: Call<
    BleManager['writeCharacteristicWithoutResponseForDevice']
  >;
  cancelDeviceConnection: Call<BleManager['cancelDeviceConnection']>;
  monitorCharacteristicForDevice(
    deviceId: string,
    service: string,
    characteristic: string,
    listener: BleListener<Pick<Characteristic, 'value'>>
  ): Subscription;
  onDeviceDisconnected(deviceId: string, listener: () => void): Subscription;
}
