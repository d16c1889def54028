import { ObservableValue } from '@toolkit/link/observable';
import { AppState, Platform } from 'react-native';
import { stayReachable } from './stayReachable';

const mockHeld = new Set();
function mockHold(name) {
  mockHeld.add(name);
  return () => mockHeld.delete(name);
}
jest.mock('@/device/background', () => ({ keepRunning: () => mockHold('service') }));
jest.mock('@/device/keepAwake', () => ({ keepAwake: () => mockHold('screen') }));

const IDLE = { state: 'idle', invitation: null, peers: [] };
const BOTH = Platform.OS === 'ios' ? ['screen', 'service'] : ['service'];

function heldAfter(minutes) {
  jest.advanceTimersByTime(minutes * 60_000);
  return [...mockHeld].sort();
}

function become(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

test('hosting and an idle pairing hold the phone, and lapse after ten minutes unused', () => {
  jest.useFakeTimers();
  const [session, summary] = [new ObservableValue<any>(IDLE), new ObservableValue({})];
  stayReachable({ session, transfers: { summary } } as any);
  become('active');
  expect(heldAfter(0)).toEqual([]);
  session.update({ state: 'advertising', invitation: {} });
  expect(heldAfter(0)).toEqual(BOTH);
  session.set({ state: 'connected', invitation: null, peers: [{ state: 'connected' }] });
  expect([heldAfter(9), heldAfter(2)]).toEqual([BOTH, ['service']]);

  become('background');
  expect(heldAfter(9)).toEqual(BOTH);
  summary.set({});
  expect([heldAfter(9), heldAfter(2)]).toEqual([BOTH, []]);
  session.update({ peers: [{ state: 'reconnecting' }] });
  expect(heldAfter(0)).toEqual([]);
  become('active');
  expect(heldAfter(0)).toEqual(BOTH);
  session.set(IDLE);
  expect(heldAfter(0)).toEqual([]);
});
