// A foreground state that tests and the dev panel can set. It also follows `baseLifecycle`, if given.
import type { Lifecycle } from '../../Services/Lifecycle';
import { createObservableValue } from './observableValue';

export function createFakeLifecycle(baseLifecycle?: Lifecycle) {
  const isForeground = createObservableValue(true);
  baseLifecycle?.watchForeground(isForeground.setValue);
  return { watchForeground: isForeground.watchValue, setForeground: isForeground.setValue };
}
