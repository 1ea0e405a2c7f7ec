import { createContext, useContext } from 'react';
import type { Device } from '../../redux/device/deviceState';

export const DeviceContext = createContext<Device | null>(null);

/** The accounts on this device, and the operations on them. */
export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext ancestor');
  }
  return device;
}
