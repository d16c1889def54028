import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { ComponentType } from 'react';
import * as base64 from 'react-native-quick-base64';
import { store } from '@/core/store';
import { hiddenPagesAtom } from './HiddenPages';
import { pack, unpack } from './packing';
import { jobQueue } from './queue';
import {
  JOB_EVENT_MESSAGE,
  type Assets,
  type Jobs,
  type JobEvent,
  type PageProps,
  type RunJob,
} from './types';

let mounted = 0;

async function readAsset(assets: Assets, name: string): Promise<string> {
  const bundled = assets[name]?.();
  const uri = bundled && (await Asset.fromModule(bundled).downloadAsync()).localUri;
  if (!uri) throw new Error(`The app lacks its ${name} file.`);
  return new File(uri).base64();
}

/** For phones: runs jobs in a DOM component, which has the canvas and WebAssembly that Hermes lacks. */
export function hiddenPage<J extends Jobs>(
  Page: ComponentType<PageProps>,
  assets: Assets = {},
): RunJob<J> {
  return jobQueue<J>(({ take, tell }) => {
    const page = (
      <Page
        key={mounted++}
        take={async () => pack(await take(), base64)}
        asset={(name) => readAsset(assets, name)}
        dom={{
          style: { width: 2, height: 2 },
          onMessage({ nativeEvent }) {
            const { type, data } = JSON.parse(nativeEvent.data) as { type: string; data: string };
            if (type === JOB_EVENT_MESSAGE) tell(unpack(data, base64) as JobEvent);
          },
        }}
      />
    );
    store.set(hiddenPagesAtom, (pages) => [...pages, page]);
    return () => store.set(hiddenPagesAtom, (pages) => pages.filter((other) => other !== page));
  });
}
