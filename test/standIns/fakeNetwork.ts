// A connection state that tests and the dev panel can set. It also follows `baseNetwork`, if given.
import type { Network } from '../../Services/Network';
import { createObservableValue } from './observableValue';

export function createFakeNetwork(baseNetwork?: Network) {
  const isOnline = createObservableValue(true);
  baseNetwork?.watchConnection(isOnline.setValue);
  return { watchConnection: isOnline.watchValue, setOnline: isOnline.setValue, isOnline: isOnline.getValue };
}
