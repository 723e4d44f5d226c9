export function DestinationEditorScreen() {
  return null;
}
