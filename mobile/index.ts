import { createDeviceServices } from '@/device/createDeviceServices';
import { NativeMap } from '@/device/map/NativeMap';
import { startApp } from '@/startApp';

// app.config.ts refuses a production build without this address.
startApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL as string, NativeMap));
