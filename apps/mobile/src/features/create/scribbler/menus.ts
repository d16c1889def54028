import { openTool } from '@/runtime/navigation';
import { showMenu, type MenuItem } from '@/ui/dialogs';
import { clearItem } from '../kit/controls/menu';
import type { DrawingEditor } from '../kit/editor/DrawingEditor';
import { isBlank } from '../kit/sketch/content';
import { resume } from '../kit/sketch/library';
import { choosePaper } from './choosePaper';
import { canPaste, paste } from './insert/clipboard';
import { insertPicture } from './insert/placing';
import { startNotebook } from './pages/startNotebook';

/** What can show over the paper, one at a time. */
export type Panel = 'export' | 'help' | 'replay' | 'text' | 'signature' | 'redact';

/** Whether a panel has the screen to itself, with only Back above it. */
export const isAside = (panel?: Panel): boolean => panel === 'replay' || panel === 'signature';

interface MenuContext {
  editor: DrawingEditor;
  libraryItems: MenuItem[];
  /** Others are drawing on it now. */
  shared: boolean;
  show: (panel: Panel) => void;
}

function showInsert({ editor, shared, show }: MenuContext): Promise<void> {
  editor.selection.set([]);
  return showMenu('Insert', [
    { label: 'Text', icon: 'text-outline', run: () => show('text') },
    { label: 'Picture', icon: 'image-outline', run: () => insertPicture(editor) },
    {
      label: 'Signature',
      icon: 'mc:signature-freehand',
      run: () => resume('signature').then(() => show('signature')),
    },
    // The others already hold whatever it would cover.
    !shared && {
      label: 'Redaction',
      detail: 'What it covers is in no export',
      icon: 'eye-off-outline',
      run: () => show('redact'),
    },
  ]);
}

export function showMore(context: MenuContext): Promise<void> {
  const { editor, libraryItems, shared, show } = context;
  const content = editor.sketch.content.get();
  const { pages } = content;
  const paged = pages.length > 0;
  const hasPaper = !paged || pages.some(({ source }) => source === undefined);

  function replay(): void {
    editor.turnTo(editor.frame.get());
    show('replay');
  }

  return showMenu(editor.drawing.record().name, [
    ...libraryItems,
    { label: 'New notebook', icon: 'book-outline', run: startNotebook },
    {
      label: 'Insert',
      detail: shared ? 'Text, picture or signature' : 'Text, picture, signature or redaction',
      icon: 'add-circle-outline',
      run: () => showInsert(context),
    },
    canPaste() && { label: 'Paste', icon: 'clipboard-outline', run: () => paste(editor, shared) },
    !shared && {
      label: 'Draw together',
      icon: 'people-outline',
      run: () => openTool('scribbler', { view: 'together' }),
    },
    hasPaper && { label: 'Paper', icon: 'grid-outline', run: () => choosePaper(editor) },
    !isBlank(content) && {
      label: paged ? 'Fit to width' : 'Fit to drawing',
      icon: 'scan-outline',
      run: () => editor.fit(),
    },
    editor.marks().length > 0 && { label: 'Replay', icon: 'play-outline', run: replay },
    { label: 'About Scribbler', icon: 'information-circle-outline', run: () => show('help') },
    clearItem(editor, paged ? 'Clear this page' : 'Clear'),
  ]);
}
