import { act, fireEvent } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { waitUntilInteractive } from './renderApp';
import { getControl } from './screenQueries';

type HostElement = ReturnType<typeof getControl>;

/** Returns the gesture detectors around `element`, innermost first. */
function listDetectors(element: HostElement | null): HostElement[] {
  if (element === null) return [];
  return [...(element.props.handlerTags ? [element] : []), ...listDetectors(element.parent)];
}

/** Sends the native events of one completed gesture. The library's own utility needs a `testID`. */
async function sendGesture(detector: HostElement, handlerData: object) {
  const [handlerTag] = detector.props.handlerTags;
  const events = [
    { oldState: State.UNDETERMINED, state: State.BEGAN },
    { oldState: State.BEGAN, state: State.ACTIVE },
    { state: State.ACTIVE },
    { oldState: State.ACTIVE, state: State.END },
  ];
  for (const event of events) {
    await act(async () =>
      detector.props.onGestureHandlerEvent({ ...event, handlerTag, handlerData }),
    );
  }
  await waitUntilInteractive();
}

export function longPressControl(name: string) {
  return sendGesture(listDetectors(getControl(name))[0]!, { duration: 600 });
}

export async function swipeLeft(name: string | RegExp) {
  const panDetector = listDetectors(getControl(name)).at(-1)!;
  await fireEvent.layout(panDetector.children[0] as HostElement, { width: 358, height: 88 });
  await sendGesture(panDetector, { translationX: -300, translationY: 0, velocityX: 0 });
}
