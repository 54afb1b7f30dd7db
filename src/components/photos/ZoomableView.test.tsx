import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ZoomableView } from './ZoomableView';

const START_EVENT = { state: State.ACTIVE, scale: 1, translationX: 0, translationY: 0 };
const CENTER = { focalX: 200, focalY: 400 };

/** A 4:3 photo, which is 400 by 300 points on a screen of 400 by 800. */
function ZoomablePhoto() {
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <GestureHandlerRootView>
      <ZoomableView
        size={{ width: 400, height: 800 }}
        contentSize={{ width: 2048, height: 1536 }}
        isZoomed={isZoomed}
        onZoomedChange={setIsZoomed}
      >
        {null}
      </ZoomableView>
    </GestureHandlerRootView>
  );
}

/** Performs the gesture with one update, and runs its animation to the end. */
async function performGesture(testId: 'pinch' | 'pan' | 'double-tap', event: object) {
  const active = { ...event, state: State.ACTIVE };
  const events = testId === 'double-tap' ? [active] : [START_EVENT, active];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function expectZoom(scale: number, translateX: number, translateY: number) {
  expect(screen.getByTestId('zoomed-content')).toHaveAnimatedStyle({
    transform: [{ translateX }, { translateY }, { scale }],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<ZoomablePhoto />);
});

test('a pinch keeps the point between the fingers in position', async () => {
  await performGesture('pinch', { scale: 2, focalX: 300, focalY: 400 });

  expectZoom(2, -100, 0);
});

test.each([
  [10, 4],
  [0.5, 1],
])('a pinch by %d stops at a scale of %d', async (scale, expectedScale) => {
  await performGesture('pinch', { ...CENTER, scale });

  expectZoom(expectedScale, 0, 0);
});

test('a double tap zooms in on the tapped point', async () => {
  await performGesture('double-tap', { x: 100, y: 400 });

  expectZoom(2.5, 150, 0);
});

test('a double tap on a zoomed photo zooms out', async () => {
  await performGesture('pinch', { scale: 2, focalX: 300, focalY: 400 });

  await performGesture('double-tap', { x: 100, y: 400 });

  expectZoom(1, 0, 0);
});

test('a drag stops at the edges of the photo', async () => {
  await performGesture('pinch', { ...CENTER, scale: 4 });

  await performGesture('pan', { translationX: 5000, translationY: -5000 });

  expectZoom(4, 600, -200);
});
