/** Values that react-native-dotenv inlines from `.env` at build time. */
declare module '@env' {
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
}
