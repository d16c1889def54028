import { ObservableValue } from '@toolkit/link/observable';
import { useState, type ReactElement } from 'react';
import { newId } from '@/device/ids';
import { useRecords } from '@/records/useRecords';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { Button } from '@/ui/controls/Button';
import { askToChoose } from '@/ui/dialogs';
import { Sheet } from '@/ui/dialogs/Sheet';
import { TextField } from '@/ui/fields/TextField';
import { Across } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { shutterFigure } from '../photo/dials';
import { changePhotoSettings } from '../photo/useMetering';
import { filmCameras, type FilmCamera } from './film.records';
import { parseApertures, parseShutters } from './typedMarks';

const USUAL_CAMERA = {
  name: '',
  shutters: [1, 2, 4, 8, 15, 30, 60, 125, 250, 500, 1000].map((parts) => 1 / parts),
  bulb: true,
  apertures: [2, 2.8, 4, 5.6, 8, 11, 16],
};

const describeShutters = ({ bulb, shutters }: FilmCamera): string =>
  [...(bulb ? ['B'] : []), ...shutters.map(shutterFigure)].join(' ');

interface Typed {
  name: string;
  speeds: string;
  fNumbers: string;
}

/** A tap beside the sheet closes it, and must not lose a new camera's lists. */
const unsaved = new ObservableValue<Typed | null>(null);

function CameraForm({ camera, onDone }: { camera: FilmCamera; onDone: () => void }): ReactElement {
  const isNew = !camera.name;
  const [typed, setTyped] = useState<Typed>(
    (isNew && unsaved.get()) || {
      name: camera.name,
      speeds: describeShutters(camera),
      fNumbers: camera.apertures.join(' '),
    },
  );
  const { name, speeds, fNumbers } = typed;
  const [checked, setChecked] = useState(false);
  const [shutters, apertures] = [parseShutters(speeds), parseApertures(fNumbers)];
  const errors = [name.trim() ? undefined : 'Enter a name', shutters.error, apertures.error];
  const shown = checked ? errors : [];
  const list = { autoCorrect: false, autoCapitalize: 'none' } as const;

  function change(changes: Partial<Typed>): void {
    setTyped({ ...typed, ...changes });
    if (isNew) unsaved.set({ ...typed, ...changes });
  }

  async function save(): Promise<void> {
    setChecked(true);
    if (errors.some(Boolean)) return;
    await filmCameras.put({
      id: camera.id,
      name: name.trim(),
      shutters: shutters.values,
      bulb: shutters.bulb,
      apertures: apertures.values,
    });
    if (isNew) unsaved.set(null);
    await changePhotoSettings({ camera: camera.id });
    onDone();
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={(text) => change({ name: text })}
        error={shown[0]}
      />
      <TextField
        {...list}
        multiline
        label="Shutter speeds, with B for Bulb"
        value={speeds}
        onChangeText={(text) => change({ speeds: text })}
        error={shown[1]}
      />
      <TextField
        {...list}
        label="Apertures"
        value={fNumbers}
        onChangeText={(text) => change({ fNumbers: text })}
        error={shown[2]}
      />
      <Across>
        {camera.name ? (
          <Button
            grow
            kind="danger"
            label="Delete"
            onPress={() => deleteWithUndo(filmCameras, camera, 'Camera').then(onDone)}
          />
        ) : null}
        <Button grow kind="primary" label="Save camera" onPress={save} />
      </Across>
    </>
  );
}

/** Chooses, adds or edits the camera whose settings are offered. */
export function CameraRow({ camera }: { camera?: FilmCamera }): ReactElement {
  const { records } = useRecords(filmCameras);
  const [edited, setEdited] = useState<FilmCamera>();
  const close = (): void => setEdited(undefined);

  async function choose(): Promise<void> {
    const chosen = await askToChoose<string | FilmCamera>({
      title: 'Camera',
      message: 'With your own camera, only the settings that it has are offered.',
      selected: camera?.id ?? '',
      options: [
        { value: '', label: 'Any' },
        ...records.map(({ id, name }) => ({ value: id, label: name })),
        ...(camera
          ? [{ value: camera, label: `Edit ${camera.name}`, icon: 'pencil-outline' as const }]
          : []),
        { value: { ...USUAL_CAMERA, id: newId() }, label: 'Add a camera', icon: 'add' },
      ],
    });
    if (typeof chosen === 'string') await changePhotoSettings({ camera: chosen });
    else setEdited(chosen);
  }

  return (
    <>
      <Row title="Camera" value={camera?.name ?? 'Any'} mark="chevron-expand" onPress={choose} />
      {edited && (
        <Sheet open title={edited.name || 'New camera'} onClose={close}>
          <CameraForm camera={edited} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
