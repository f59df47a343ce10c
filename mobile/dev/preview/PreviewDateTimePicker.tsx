export { DeviceDateTimePicker as PreviewDateTimePicker } from '@/services/dateTimePicker';
