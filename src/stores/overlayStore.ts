import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../utils/emitter';

/** The ids of the open sheets and dialogs. The topmost one is last. */
export const overlayStore = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** Lists the overlay `id` as open until the returned function is called. */
export function registerOverlay(id: string): Unsubscribe {
  overlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => overlayStore.setState(({ ids }) => ({ ids: ids.filter(openId => openId !== id) }));
}
