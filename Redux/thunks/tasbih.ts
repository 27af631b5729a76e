// The tasbih's action that depends on the clock.
import type { TasbihPhrase } from '../../Rules/tasbih/phrases';
import { tapCounted } from '../slices/tasbih';
import type { AppThunk } from '../types';

export function countTap(steps: TasbihPhrase[]): AppThunk {
  return (dispatch, getState, { services: { clock, device } }) => {
    const tap = { timestamp: clock.getTime(), date: getState().device.today, newSessionId: device.createUuid() };
    dispatch(tapCounted({ steps, tap }));
  };
}
