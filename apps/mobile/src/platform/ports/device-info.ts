export type DeviceInfo = {
  operatingSystem: 'ios' | 'android';
  operatingSystemVersion: string;
  /** The manufacturer's model name, never the name that the owner gave the phone. */
  model: string;
  appVersion: string;
};
