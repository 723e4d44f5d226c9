import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { once } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';

import type { TileMapProps } from '../interfaces/TileMap';
import { MapboxMap } from './MapboxMap';
import { reportError } from './reportError';

/** Mapbox's error callbacks never fire on Android, so a timeout detects a failed load. */
const LOAD_TIMEOUT_MS = 10_000;

/** Returns null for a blank `accessToken`, with which any Mapbox view crashes Android. */
export function createTileMap(accessToken = ''): ComponentType<TileMapProps> | null {
  if (accessToken.trim() === '') {
    return null;
  }

  // On Android each call constructs a map view that is never destroyed, and that crashes unless
  // the token is already set.
  const disableTelemetry = once(() => setTelemetryEnabled(false));

  async function configureMapbox(): Promise<void> {
    await setAccessToken(accessToken);
    disableTelemetry();
  }

  return function TileMap({ onLoadFailure, ...mapProps }: TileMapProps) {
    const [isConfigured, setIsConfigured] = useState(false);
    const [isLoaded, setIsLoaded] = useState(false);
    const reportLoadFailure = useEffectEvent(onLoadFailure);

    useEffect(() => {
      configureMapbox().then(
        () => setIsConfigured(true),
        (error: unknown) => {
          reportError(error);
          reportLoadFailure();
        },
      );
    }, []);

    useEffect(() => {
      if (isLoaded) {
        return undefined;
      }
      const timeoutId = setTimeout(reportLoadFailure, LOAD_TIMEOUT_MS);
      return () => {
        clearTimeout(timeoutId);
      };
    }, [isLoaded]);

    function handleLoad() {
      setIsLoaded(true);
    }

    return isConfigured ? <MapboxMap {...mapProps} onLoad={handleLoad} /> : null;
  };
}
