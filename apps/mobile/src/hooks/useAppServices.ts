import { use } from 'react';

import type { Device } from '../device/Device';
import type { AppServices } from '../state/appServices';
import { AppServicesContext } from '../state/contexts';

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext ancestor');
  return services;
}

export function useDevice(): Device {
  return useAppServices().device;
}
