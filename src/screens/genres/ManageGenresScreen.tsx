export function ManageGenresScreen() {
  return null;
}
