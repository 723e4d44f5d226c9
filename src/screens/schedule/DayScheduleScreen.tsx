export function DayScheduleScreen() {
  return null;
}
