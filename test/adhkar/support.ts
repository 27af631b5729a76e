// Drives an adhkar session through the real store.
import { cardAdvanced, getCurrentCard } from '../../Redux/slices/adhkar';
import { countCard, openSession } from '../../Redux/thunks/adhkar';
import { refreshDeviceState } from '../../Redux/thunks/watchDevice';
import type { Collection } from '../../Rules/adhkar/collections';
import { flushPromises, type TestApp } from '../support/testApp';

export function getShownCard({ store }: TestApp) {
  const currentCard = getCurrentCard(store.getState().adhkar);
  return currentCard && { id: currentCard.card.id, remaining: currentCard.remaining };
}

export async function tapCard({ store }: TestApp, tapCount = 1): Promise<void> {
  for (let index = 0; index < tapCount; index++) store.dispatch(countCard());
  await flushPromises();
}

export async function finishCard(app: TestApp): Promise<void> {
  await tapCard(app, getShownCard(app)!.remaining);
  app.store.dispatch(cardAdvanced());
}

export async function finishSession(app: TestApp): Promise<void> {
  while (getShownCard(app)) await finishCard(app);
}

export async function completeCollection(app: TestApp, collection: Collection): Promise<void> {
  await app.store.dispatch(openSession(collection));
  await finishSession(app);
}

/** Sets the clock and runs the app's minute check. */
export async function setClockTime({ store, services }: TestApp, isoDateTime: string): Promise<void> {
  services.clock.setTime(Date.parse(isoDateTime));
  store.dispatch(refreshDeviceState());
  await flushPromises();
}
