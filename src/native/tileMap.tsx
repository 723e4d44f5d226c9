import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';

import type { TileMapProps } from '../interfaces/TileMap';
import { MapboxMap } from './MapboxMap';

/** Mapbox's error callbacks never fire on Android, so a timeout detects a failed load. */
const LOAD_TIMEOUT_MS = 10_000;

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this call constructs a map view, which crashes unless the token is already set.
  setTelemetryEnabled(false);
}

/** Returns null for a blank `accessToken`, with which any Mapbox view crashes Android. */
export function createTileMap(accessToken = ''): ComponentType<TileMapProps> | null {
  if (accessToken.trim() === '') {
    return null;
  }

  return function TileMap({ onLoadFailure, ...mapProps }: TileMapProps) {
    const [isConfigured, setIsConfigured] = useState(false);
    const [isLoaded, setIsLoaded] = useState(false);
    const reportLoadFailure = useEffectEvent(onLoadFailure);

    useEffect(() => {
      configureMapbox(accessToken).then(() => {
        setIsConfigured(true);
      }, reportLoadFailure);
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
