import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as reports from '@/device/report';
import { renderApp } from '@/testing/renderApp';
import { tools } from './catalogue';

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

/** A phone throws on a string outside Text, where a browser only warns. */
function strayText(node): string[] {
  if (!node || /Text/.test(node.type)) return [];
  return typeof node === 'string' ? [node] : (node.children ?? []).flatMap(strayText);
}

test('all 59 tools, and their further views, render with no fault', async () => {
  const faults = [];
  let url = '/';
  const note = (error) => void faults.push(`${url}: ${error?.stack?.slice(0, 400) ?? error}`);
  jest.spyOn(reports, 'report').mockImplementation(note);
  await renderApp(url);

  const urls = tools.flatMap(({ id, views = {} }) =>
    ['', ...Object.keys(views).map((view) => `/${view}`)].map((view) => `/tool/${id}${view}`),
  );
  for (url of [
    ...urls,
    '/connect',
    '/join',
    '/settings',
    '/settings/privacy',
    '/settings/licences',
  ]) {
    act(() => router.push(url));
    await settle();
    if (screen.queryByTestId('loading-screen')) note('it never loaded');
    [screen.toJSON()]
      .flat()
      .flatMap(strayText)
      .forEach((stray) => note(`"${stray}" is outside Text`));
    act(() => router.dismissTo('/'));
    await settle();
  }
  expect(faults).toEqual([]);
  expect(tools).toHaveLength(59);
}, 600_000);
