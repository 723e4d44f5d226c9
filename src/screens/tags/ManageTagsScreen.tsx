export function ManageTagsScreen() {
  return null;
}
