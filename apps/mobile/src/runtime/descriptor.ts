import type { Link } from '@toolkit/link';
import { createContext, type ComponentType } from 'react';
import type { Capability } from '@/device/capabilities/types';
import type { LocalFile } from '@/device/files/types';
import type { PermissionKind } from '@/device/permissions/types';
import type { StoredData } from '@/records/storedData';
import type { IconName } from '@/ui/display/Icon';
import type { Mode } from './connection/meetings/modes';

export const TOOL_GROUPS = ['Connect', 'Sensors', 'Camera', 'Create', 'Audio', 'Office'] as const;

export interface ToolScreenProps {
  /** The id of the record to show, when the route names one. */
  item?: string;
}

export type ScreenLoader = () => Promise<{ default: ComponentType<ToolScreenProps> }>;

export interface ToolView {
  screen: ScreenLoader;
  /** The label under which the gate offers this view when the tool itself cannot run. */
  offer?: string;
  /** With these, Home's search lists the view itself, under that label. */
  words?: string[];
}

export interface FileOpener {
  /** As a menu offers it, such as "Mark up in Scribbler". */
  label: string;
  /** MIME types, such as `image/*`, or endings with their dot. */
  types: string[];
  /** The file may be gone afterwards, so the tool copies what it keeps. */
  open: (file: LocalFile) => Promise<void>;
}

export interface ToolDescriptor {
  id: string;
  title: string;
  group: (typeof TOOL_GROUPS)[number];
  icon: IconName;
  /** What else people call it. */
  words: string[];
  /** Short paragraphs. The first says what the tool can and cannot do. */
  help: string[];
  /** All of these; of a nested list, any one. */
  needs?: (Capability | Capability[])[];
  /** Asked for as the tool opens. What only some actions use is asked for there instead. */
  permissions?: PermissionKind[];
  screen: ScreenLoader;
  /** Further screens, at `/tool/<id>/<view>`. They are not held behind hardware or permission. */
  views?: Record<string, ToolView>;
  /** All that it keeps. Backup, storage used and the test of stored formats derive from this. */
  stores?: StoredData[];
  /** What it offers to do with a file that was shared with the app, or received. */
  opens?: FileOpener[];
  /** Listed in the Connect hub, as something to do with a paired phone. */
  usesLink?: boolean;
  /** Runs once when the link loads, before any peer connects: to listen, and to declare abilities. */
  onLink?: (link: Link) => Promise<void>;
  /** The live mode that other phones can invite it to. */
  liveMode?: Mode;
  /** Turns off the swipe back, for a tool that draws or drags up to the screen's edge. */
  ownsEdges?: boolean;
  /** Runs once after Home shows, for work that must not wait until the tool is opened. */
  atLaunch?: () => Promise<void>;
}

export const ToolContext = createContext<ToolDescriptor | null>(null);
