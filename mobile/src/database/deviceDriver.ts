export function openDeviceDatabase() {}
