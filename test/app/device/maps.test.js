import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { STOPS } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import maps from '../../../src/device/maps';

const mockCommands = {
  animateToRegion: jest.fn(),
  animateCamera: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
};

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapKey: false } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const Native = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => mockCommands);
    return <View {...props} />;
  };
  return {
    __esModule: true,
    default: (props) => <Native testID="map" {...props} />,
    Marker: jest.fn((props) => <Native testID={props.identifier} {...props} />),
  };
});

const { LineMap, PlaceMap } = maps;
const BUS = { id: 'bus', lat: 30.01, lng: 31.2, heading: 90, isStale: false };
const MOVED_BUS = { ...BUS, lat: 30.012 };
const onTouch = jest.fn();
const onPressStop = jest.fn();

const lineMap = (changes) => (
  <LineMap
    stops={STOPS}
    buses={[{ ...BUS }]}
    frame={{ lat: 30, lng: 31, latSpan: 0.1, lngSpan: 0.2 }}
    isFollowing
    padding={{ top: 100, bottom: 200 }}
    onTouch={onTouch}
    onPressStop={onPressStop}
    {...changes}
  />
);

const mapView = () => screen.getByTestId('map');
const pass = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));
const redrawnMarkers = () => Marker.mock.calls.map(([{ identifier }]) => identifier);

const drawReadyMap = (changes) => {
  render(lineMap(changes));
  fireEvent(mapView(), 'mapReady');
  pass(SECOND);
  jest.clearAllMocks();
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('without a key only iOS has a map', () => {
  expect(maps.isAvailable).toBe(Platform.OS === 'ios');
});

describe('the markers', () => {
  test('a new fix redraws the bus and no stop', () => {
    drawReadyMap();

    screen.rerender(lineMap({ buses: [MOVED_BUS] }));

    expect(redrawnMarkers()).toEqual(['bus']);
  });

  test("the clock's tick redraws no marker", () => {
    drawReadyMap();

    screen.rerender(lineMap());

    expect(redrawnMarkers()).toEqual([]);
  });

  test('the bus glides to a new fix for whole seconds and does not jump', () => {
    drawReadyMap();

    screen.rerender(lineMap({ buses: [MOVED_BUS] }));

    const target = { latitude: 30.012, longitude: 31.2 };
    expect(mockCommands.animateMarkerToCoordinate.mock.calls).toEqual([[target, 2 * SECOND]]);
    expect(screen.getByTestId('bus').props.coordinate.latitude).toBe(30.01);
  });

  test('the bus ends at a fix that came during a glide, which Apple Maps ignores', () => {
    drawReadyMap();
    screen.rerender(lineMap({ buses: [MOVED_BUS] }));
    pass(SECOND);

    screen.rerender(lineMap({ buses: [{ ...BUS, lat: 30.013 }] }));
    pass(2 * SECOND);

    expect(screen.getByTestId('bus').props.coordinate.latitude).toBe(30.013);
  });

  if (Platform.OS === 'android') {
    test('the bus is a rotated image with no child', () => {
      drawReadyMap();

      expect(screen.getByTestId('bus').props).toMatchObject({
        image: expect.anything(),
        rotation: 90,
      });
      expect(screen.getByTestId('bus')).toBeEmptyElement();
    });
  } else {
    test('the bus is a rotated child of a fixed size', () => {
      drawReadyMap();

      const { style } = screen.getByTestId('bus').findByType(Image).props;
      expect(style).toEqual([{ width: 48, height: 48 }, { transform: [{ rotate: '90deg' }] }]);
    });
  }

  test('a bus that only moves keeps its marker', () => {
    drawReadyMap();
    const markerBefore = screen.getByTestId('bus');

    screen.rerender(lineMap({ buses: [MOVED_BUS] }));

    expect(screen.getByTestId('bus')).toBe(markerBefore);
  });

  test('choosing a stop reorders no marker, which Android would lose track of', () => {
    drawReadyMap();
    const layers = () => STOPS.map(({ id }) => screen.getByTestId(id).props.zIndex);
    const layersBefore = layers();

    screen.rerender(lineMap({ chosenStopId: STOPS[1].id }));

    expect(layers()).toEqual(layersBefore);
  });

  test.each([
    ['bus', { buses: [{ ...BUS, id: 'earlier' }, BUS] }],
    ['stop', { stops: [...STOPS, { ...STOPS[0], id: 'added' }] }],
  ])('a new %s is not inserted before a marker that is on the map', (_, changes) => {
    drawReadyMap();
    const markerBefore = screen.getByTestId('bus');

    screen.rerender(lineMap(changes));

    expect(screen.getByTestId('bus')).not.toBe(markerBefore);
  });

  test('a tapped stop gives its id', () => {
    drawReadyMap();

    fireEvent.press(screen.getByTestId(STOPS[1].id));

    expect(onPressStop).toHaveBeenCalledWith(STOPS[1].id);
  });
});

describe('the view', () => {
  const frame = { lat: 30.5, lng: 31.5, latSpan: 0.01, lngSpan: 0.02 };

  test('gets no padding and no command until the map is ready', () => {
    render(lineMap());
    pass(SECOND);

    expect(mapView().props.mapPadding).toBeUndefined();
    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });

  test('keeps some room however tall the sheet is', () => {
    drawReadyMap({ padding: { top: 2000, bottom: 2000 } });

    const { top, bottom } = mapView().props.mapPadding;
    expect(top + bottom).toBeLessThan(Dimensions.get('window').height);
  });

  test('moves to a new frame while it follows', () => {
    drawReadyMap();

    screen.rerender(lineMap({ frame }));
    pass(SECOND);

    const region = { latitude: 30.5, longitude: 31.5, latitudeDelta: 0.01, longitudeDelta: 0.02 };
    expect(mockCommands.animateToRegion).toHaveBeenCalledWith(region, expect.any(Number));
  });

  test('stays put while it does not follow', () => {
    drawReadyMap();

    screen.rerender(lineMap({ frame, isFollowing: false }));
    pass(SECOND);

    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });

  test('reports a touch', () => {
    drawReadyMap();

    fireEvent(mapView(), 'touchStart');

    expect(onTouch).toHaveBeenCalled();
  });

  test("never shows the rider's own location", () => {
    drawReadyMap();

    expect(mapView().props.showsUserLocation).toBe(false);
  });
});

test('a tap on the map for placing a stop gives that place', () => {
  const onPick = jest.fn();
  render(<PlaceMap place={null} stops={[]} onPick={onPick} />);

  fireEvent.press(mapView(), { nativeEvent: { coordinate: { latitude: 30.1, longitude: 31.3 } } });

  expect(onPick).toHaveBeenCalledWith({ lat: 30.1, lng: 31.3 });
});
