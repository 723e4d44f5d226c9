export function RouteMapScreen() {
  return null;
}
