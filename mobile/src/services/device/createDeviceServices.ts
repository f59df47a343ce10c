import { NativeMap } from '../map/NativeMap';
import type { Services } from '../types';
import { createPortableServices } from './createPortableServices';

export function createDeviceServices(apiUrl: string): Services {
  return { ...createPortableServices(apiUrl), Map: NativeMap };
}
