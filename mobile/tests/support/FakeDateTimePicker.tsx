export function FakeDateTimePicker() {
  return null;
}
