export function CopyScheduleScreen() {
  return null;
}
