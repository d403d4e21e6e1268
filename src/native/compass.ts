import {normalizeDegrees} from '@hotar/core';
import CompassHeading from 'react-native-compass-heading';

import type {CompassService} from '@/services';
import {createEmitter} from '@/services/emitter';

const MIN_CHANGE_DEG = 2;

/** A sensor that fails to start reports nothing, like a missing one. */
const ignoreSensorError = () => {};

/** All watches share the library's single listener. */
export function createCompass(): CompassService {
  const headings = createEmitter<number>({
    start: () => enqueueCommand(startSensor),
    stop: () => enqueueCommand(() => CompassHeading.stop()),
  });
  let lastCommand = Promise.resolve();

  // The library's start and stop are asynchronous and must not overlap.
  function enqueueCommand(command: () => Promise<void>) {
    lastCommand = lastCommand.then(command).catch(ignoreSensorError);
  }

  function startSensor(): Promise<void> {
    return CompassHeading.start(MIN_CHANGE_DEG, (event: {heading: number}) =>
      headings.emit(normalizeDegrees(event.heading)),
    );
  }

  return {watchHeading: headings.subscribe};
}
