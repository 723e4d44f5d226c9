import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTileMap } from './tileMap';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('./reportError');

const START = { lat: 35.67, lng: 139.69 };
const END = { lat: 35.68, lng: 139.76 };
const props = {
  markers: [
    { id: 'start', coordinates: START, view: <Text>1</Text> },
    { id: 'end', coordinates: END, view: <Text>2</Text> },
  ],
  path: [START, { lat: 35.7, lng: 139.72 }, END],
  pathColor: 'green',
  padding: { top: 100, right: 20, bottom: 300, left: 10 },
  colorScheme: 'light',
  onLoadFailure: jest.fn(),
};

let TileMap;

function getProps(componentType) {
  return screen.UNSAFE_getByType(componentType).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  TileMap = createTileMap('pk.test');
});

describe('access token', () => {
  test.each([undefined, '', '  '])(
    'calls nothing from Mapbox when the token is %j',
    accessToken => {
      expect(createTileMap(accessToken)).toBeNull();
      expect(setAccessToken).not.toHaveBeenCalled();
      expect(setTelemetryEnabled).not.toHaveBeenCalled();
    },
  );

  test('constructs no map view until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(jest.fn()));

    await renderAsync(<TileMap {...props} />);

    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.toJSON()).toBeNull();
  });

  test('disables telemetry once the token is set', async () => {
    await renderAsync(<TileMap {...props} />);

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('configures telemetry only at the first mount', async () => {
    await renderAsync(<TileMap {...props} />);
    await screen.unmountAsync();

    await renderAsync(<TileMap {...props} />);

    expect(setTelemetryEnabled).toHaveBeenCalledTimes(1);
  });
});

describe('load failure', () => {
  test('is reported when setting the token fails', async () => {
    setAccessToken.mockRejectedValueOnce(new Error('Native module failure'));

    await renderAsync(<TileMap {...props} />);

    expect(props.onLoadFailure).toHaveBeenCalledTimes(1);
  });

  test('is reported when the map has not loaded after 10 s', async () => {
    await renderAsync(<TileMap {...props} />);

    jest.advanceTimersByTime(10_000);

    expect(props.onLoadFailure).toHaveBeenCalledTimes(1);
  });

  test('is not reported after the map has loaded', async () => {
    await renderAsync(<TileMap {...props} />);

    fireEvent(screen.UNSAFE_getByType(MapView), 'didFinishLoadingMap');
    jest.advanceTimersByTime(10_000);

    expect(props.onLoadFailure).not.toHaveBeenCalled();
  });

  test('is not reported after unmount', async () => {
    await renderAsync(<TileMap {...props} />);

    await screen.unmountAsync();
    jest.advanceTimersByTime(10_000);

    expect(props.onLoadFailure).not.toHaveBeenCalled();
  });
});

describe('content', () => {
  test('keeps overlapping markers visible', async () => {
    await renderAsync(<TileMap {...props} />);

    expect(screen.UNSAFE_getAllByType(MarkerView).map(marker => marker.props)).toMatchObject([
      { coordinate: [139.69, 35.67], allowOverlap: true },
      { coordinate: [139.76, 35.68], allowOverlap: true },
    ]);
  });

  test('draws the path with longitude before latitude', async () => {
    await renderAsync(<TileMap {...props} />);

    expect(getProps(ShapeSource).shape.coordinates).toEqual([
      [139.69, 35.67],
      [139.72, 35.7],
      [139.76, 35.68],
    ]);
  });

  test('draws no line for an empty path', async () => {
    await renderAsync(<TileMap {...props} path={[]} />);

    expect(screen.UNSAFE_queryByType(ShapeSource)).toBeNull();
  });

  test('fits the camera to the markers and the path', async () => {
    await renderAsync(<TileMap {...props} />);

    expect(getProps(Camera).bounds).toEqual({ ne: [139.76, 35.7], sw: [139.69, 35.67] });
  });

  test('keeps the camera stop when rendered with equal values', async () => {
    await renderAsync(<TileMap {...props} />);
    const initialBounds = getProps(Camera).bounds;

    await screen.rerenderAsync(<TileMap {...props} markers={[...props.markers]} />);

    expect(getProps(Camera).bounds).toBe(initialBounds);
  });

  test('uses the dark style in the dark color scheme', async () => {
    await renderAsync(<TileMap {...props} colorScheme="dark" />);

    expect(getProps(MapView).styleURL).toBe('mapbox://styles/mapbox/dark-v11');
  });

  test('positions the logo and attribution outside the covered area', async () => {
    await renderAsync(<TileMap {...props} />);

    expect(getProps(MapView).logoPosition).toEqual({ bottom: 300, left: 10 });
    expect(getProps(MapView).attributionPosition).toEqual({ bottom: 300, right: 20 });
  });
});

describe('a route across the antimeridian', () => {
  const path = [
    { lat: -16.9, lng: 179.5 },
    { lat: -16.7, lng: -179.5 },
  ];
  const markers = props.markers.map((marker, index) => ({ ...marker, coordinates: path[index] }));

  test('has bounds that span the shorter arc', async () => {
    await renderAsync(<TileMap {...props} markers={markers} path={path} />);

    expect(getProps(Camera).bounds).toEqual({ ne: [180.5, -16.7], sw: [179.5, -16.9] });
  });

  test('has a line that does not circle the globe', async () => {
    await renderAsync(<TileMap {...props} markers={markers} path={path} />);

    expect(getProps(ShapeSource).shape.coordinates).toEqual([
      [179.5, -16.9],
      [180.5, -16.7],
    ]);
  });
});
