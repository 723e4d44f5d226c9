export function GenrePickerScreen() {
  return null;
}
