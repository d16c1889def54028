import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { store } from '@/core/store';
import { alerts } from '@/device/alerts';
import { sendToPhoneAtom } from '@/runtime/share';
import { deliverAlert, nativeAlerts, pendingAlerts, shownAlerts, tapAlert } from '@/testing/alerts';
import { pass, press } from '@/testing/driving';
import { fakeHardware } from '@/testing/hardware';
import { renderApp } from '@/testing/renderApp';
// Loaded here, so that a cold transform does not count against a test's time.
import '@/ui/dates/DateSheet';
import { bills, draftLines, products } from './billing/billing.records';
import { deleteList, saveItem } from './reminders/changes';
import { updateAlerts } from './reminders/alertSchedule';
import { reminderItems, reminderLists } from './reminders/reminders.records';

jest.mock('expo-print/build/ExponentPrint', () => ({
  print: jest.fn(async () => undefined),
  async printToFileAsync({ html }) {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  },
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: jest.fn(async () => undefined),
}));

const android = Platform.OS === 'android';
const MINUTE = 60_000;
const home = { id: 'home', name: 'Home', createdAt: 0 };
const item = (id, dueAt) => ({
  id,
  listId: 'home',
  text: `Task ${id}`,
  done: false,
  dueAt,
  notificationId: dueAt && id,
  createdAt: 0,
});
const pendingTimes = () => [...pendingAlerts.values()].map(({ trigger }) => trigger.timestamp);

async function returnToApp() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    await act(() => listener('active'));
  await pass(50);
}

describe('reminders', () => {
  beforeEach(() => reminderLists.put(home));
  afterEach(async () => {
    await act(() => deleteList(home));
    expect([...pendingAlerts.keys(), ...shownAlerts.keys()]).toEqual([]);
  });

  test('a launch sets stored alerts again, and the tap that started it opens its item', async () => {
    const [past, coming] = [item('a', Date.now() - MINUTE), item('b', Date.now() + 60 * MINUTE)];
    await reminderItems.put(past, coming);
    pendingAlerts.set('alert:a', { identifier: 'alert:a', content: {} });
    deliverAlert('alert:a');
    tapAlert('alert:a');
    await renderApp('/');
    expect(await screen.findByDisplayValue('Task a')).toBeTruthy();
    expect([...pendingAlerts.values()]).toMatchObject([
      {
        content: { title: 'Task b', body: 'Home' },
        trigger: { type: 'date', timestamp: coming.dueAt, channelId: 'reminders' },
      },
    ]);
    expect(nativeAlerts.channels.setNotificationChannelAsync.mock.calls.length > 0).toBe(android);
  });

  test('a due time sets an alert; editing moves it, and ticking or deleting cancels it', async () => {
    await reminderItems.put(item('a', null));
    await renderApp('/tool/reminders/list?item=home');
    jest.setSystemTime(new Date(2031, 0, 6, 9, 10));
    await press(/Task a/);
    fireEvent(await screen.findByLabelText('Alert at a due time'), 'valueChange', true);
    await press(/^Time/);
    fireEvent.press(await screen.findByText('OK'));
    await press('Save');
    const ten = new Date(2031, 0, 6, 10).getTime();
    expect(pendingTimes()).toEqual([ten]);

    await act(async () =>
      saveItem(await reminderItems.get('a'), { dueAt: ten + MINUTE, text: 'Call' }),
    );
    expect([...pendingAlerts.values()]).toMatchObject([
      { content: { title: 'Call' }, trigger: { timestamp: ten + MINUTE } },
    ]);
    await press('Call', 'checkbox');
    expect(pendingTimes()).toEqual([]);
    await press('Call', 'checkbox');
    expect(pendingTimes()).toEqual([ten + MINUTE]);
    await press(/Call/);
    await press('Delete');
    expect(pendingTimes()).toEqual([]);
  });

  test('a daily item is set for weeks ahead, snoozes from its alert, and moves on when ticked', async () => {
    await reminderItems.put(item('a', null));
    await renderApp('/tool/reminders/list?item=home');
    const nine = (day) => new Date(2031, 0, day, 9).getTime();
    jest.setSystemTime(nine(6) - MINUTE);
    await act(() => saveItem(item('a', null), { dueAt: nine(6), every: 'day' }));
    expect(pendingTimes().slice(0, 2)).toEqual([nine(6), nine(7)]);
    expect([...pendingAlerts.values()].at(-1).content.body).toContain('Open the app');

    const [first] = pendingAlerts.keys();
    jest.setSystemTime(nine(6) + MINUTE);
    deliverAlert(first);
    act(() => tapAlert(first, 'snooze'));
    await press('10 minutes');
    expect(shownAlerts.size).toBe(0);
    expect(Math.round((Math.min(...pendingTimes()) - nine(6)) / MINUTE)).toBe(11);

    await press('Task a', 'checkbox');
    expect(await reminderItems.get('a')).toMatchObject({ done: false, dueAt: nine(7) });
    expect(Math.min(...pendingTimes())).toBe(nine(7));
  });

  (android ? test : test.skip)('an alarm that a forced stop dropped is given late', async () => {
    const missed = { id: 'a', at: Date.now() - MINUTE, title: 'Task a', body: 'Home' };
    pendingAlerts.set('alert:a', { identifier: 'alert:a', content: missed });
    await alerts.keepOnly([missed], { afresh: true, announcedUntil: Date.now() });
    expect([[...shownAlerts.keys()], pendingAlerts.size]).toEqual([['alert:a'], 0]);
  });

  test('iOS gets the nearest 64, and the rest as those fire', async () => {
    await renderApp('/');
    const start = Date.now();
    const times = Array.from({ length: 70 }, (_, n) => start + (n + 1) * MINUTE);
    await reminderItems.put(...times.map((at, n) => item(String(n), at)).reverse());
    await updateAlerts();
    expect(pendingTimes()).toEqual(times.slice(0, android ? 70 : 64));
    expect(pendingAlerts.get('alert:63').content.body.includes('Open the app')).toBe(!android);

    jest.setSystemTime(start + 10.5 * MINUTE);
    for (let n = 0; n < 10; n++) deliverAlert(`alert:${n}`);
    await returnToApp();
    expect(pendingTimes()).toEqual(times.slice(10));
    expect(pendingAlerts.get('alert:63').content.body).toBe('Home');
  });

  (android ? test : test.skip)(
    'without exact alarms it warns, opens that setting, and sets them again',
    async () => {
      const { startActivity } = require('expo-intent-launcher/build/ExpoIntentLauncher');
      fakeHardware.canScheduleExactAlarms.mockReturnValue(false);
      await reminderItems.put(item('a', Date.now() + 60 * MINUTE));
      await renderApp('/tool/reminders');
      await screen.findByText('Alerts may come late');
      nativeAlerts.scheduler.scheduleNotificationAsync.mockClear();
      fakeHardware.canScheduleExactAlarms.mockReturnValue(true);
      await press('Allow');
      expect(startActivity.mock.lastCall[0]).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
      expect(nativeAlerts.scheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
      expect(screen.queryByText('Alerts may come late')).toBeNull();
    },
  );
});

test('a bill prints and is shared as a PDF, with its names as text', async () => {
  await products.put({ id: 'tea', name: '<b>चाय & 茶', price: '10', taxRatePct: '5' });
  await draftLines.put({ id: 'tea', qty: 3, addedAt: 0 });
  await renderApp('/tool/billing');
  await press('Print');
  const [{ html }] = require('expo-print/build/ExponentPrint').print.mock.lastCall;
  expect(html).not.toContain('<b>');
  expect(html).toMatch(/&#60;b&#62;चाय &#38; 茶.*30\.00.*1\.50.*31\.50/);

  await screen.findByText('Bill 1');
  await press('Share PDF');
  const [, { dialogTitle, mimeType }] = require('expo-sharing/build/SharingNativeModule').shareAsync
    .mock.lastCall;
  expect([dialogTitle, mimeType]).toEqual(['Bill 1.pdf', 'application/pdf']);
});

test('a share that is cancelled, in our menu or the system’s, sends nothing and can be made again', async () => {
  const { shareAsync } = require('expo-sharing/build/SharingNativeModule');
  const send = jest.fn();
  shareAsync.mockClear();
  await products.put({ id: 'tea', name: 'Tea', price: '10', taxRatePct: '5' });
  await draftLines.put({ id: 'tea', qty: 1, addedAt: 0 });
  const before = (await bills.all()).length;
  await renderApp('/tool/billing');
  store.set(sendToPhoneAtom, { send });
  await press('Share PDF');
  await press('Close');
  expect([shareAsync.mock.calls, send.mock.calls]).toEqual([[], []]);

  // Both systems answer a dismissed sheet as they do a finished one.
  store.set(sendToPhoneAtom, null);
  await press('Share PDF');
  await press('Share PDF');
  expect(shareAsync).toHaveBeenCalledTimes(2);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await bills.all()).toHaveLength(before + 1);
});
