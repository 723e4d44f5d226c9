export function CalendarImportScreen() {
  return null;
}
