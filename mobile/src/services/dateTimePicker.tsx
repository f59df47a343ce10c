import type { ComponentType } from 'react';

export type DateTimePickerComponent = ComponentType;
export const DeviceDateTimePicker: DateTimePickerComponent = () => null;
