import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ProductPhotosScreen } from '@/app/catalog/product-photos-screen';
import { pressControl } from '../support/press-control';
import { renderScreen } from '../support/render';
import { createPhoto } from './catalog-fixtures';

jest.useFakeTimers();

const PHOTOS = [createPhoto('a'), createPhoto('b')];

const renderViewer = (index = 0) =>
  renderScreen(ProductPhotosScreen, { params: { photos: PHOTOS, index } });

const canSwipe = () => screen.UNSAFE_getByType(FlatList).props.scrollEnabled;

async function performGesture(testId: string, events?: object[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    // The gesture reports to React through a queued callback.
    jest.runAllTicks();
  });
  // The detector applies its new callbacks in another one.
  await act(async () => jest.runAllTicks());
}

const tapTwice = () => performGesture('photo-double-tap');

describe('the photo viewer', () => {
  it('starts at the pressed photo', async () => {
    await renderViewer(1);
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('stops paging while a double tap has zoomed the photo', async () => {
    await renderViewer();
    await tapTwice();
    expect(canSwipe()).toBe(false);
  });

  it('stops paging while a pinch has zoomed the photo', async () => {
    await renderViewer();
    await performGesture('photo-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);
    expect(canSwipe()).toBe(false);
  });

  it('pages again after a second double tap', async () => {
    await renderViewer();
    await tapTwice();
    await tapTwice();
    expect(canSwipe()).toBe(true);
  });

  it('pages again after a thumbnail is pressed', async () => {
    await renderViewer();
    await tapTwice();
    await pressControl('Photo 2 of 2');
    expect(canSwipe()).toBe(true);
  });
});
