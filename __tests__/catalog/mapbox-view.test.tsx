import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@domain/calendar';
import { createMapboxView } from '@/services/device/mapbox-view';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(async () => null), setTelemetryEnabled: jest.fn() },
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
}));
jest.useFakeTimers();

function renderMap(accessToken: string | undefined) {
  const MapView = createMapboxView(accessToken);
  const onError = jest.fn();
  render(<MapView lat={21.14} lng={-86.78} onError={onError} />);
  return { onError };
}

describe('with an access token', () => {
  it("turns Mapbox's telemetry off", async () => {
    createMapboxView('pk.token');
    await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
  });

  it('centres on the longitude and latitude, in that order', () => {
    renderMap('pk.token');
    const { defaultSettings } = screen.UNSAFE_getByType('Camera').props;
    expect(defaultSettings.centerCoordinate).toEqual([-86.78, 21.14]);
  });

  it('reports tiles that fail to load', () => {
    const { onError } = renderMap('pk.token');
    fireEvent(screen.UNSAFE_getByType('MapView'), 'mapLoadingError');
    expect(onError).toHaveBeenCalled();
  });

  it('reports a map that never finishes loading', () => {
    const { onError } = renderMap('pk.token');
    act(() => jest.advanceTimersByTime(MINUTE_MS));
    expect(onError).toHaveBeenCalled();
  });

  it('keeps a map that has loaded', () => {
    const { onError } = renderMap('pk.token');
    fireEvent(screen.UNSAFE_getByType('MapView'), 'didFinishLoadingMap');
    act(() => jest.advanceTimersByTime(MINUTE_MS));
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('without an access token', () => {
  it('reports an error', () => {
    expect(renderMap(undefined).onError).toHaveBeenCalled();
  });

  it('does not start Mapbox', () => {
    renderMap(undefined);
    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });
});
