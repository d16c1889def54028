import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import type { Observable } from '@toolkit/link/observable';
import { inView, OVERSCAN, toScreen, type Camera } from '../editor/camera';
import type { WetInk } from '../editor/wetInk';
import { byDepth } from '../ink/batches';
import { overlap, UNIT, type Box } from '../ink/geometry';
import type { Mark } from '../ink/mark';
import { LINE_HEIGHT, TEXT_FONT, topOf, type TextLine } from '../ink/text';
import { groundsAmong, picturesAmong, type Setup } from '../sketch/content';
import type { OpenDrawing } from '../sketch/OpenDrawing';
import { textOn, type Paper } from '../sketch/paper';
import { DryInk } from './InkLayers';
import { Clipped } from './Layer';
import { Photo } from './PaperLayers';
import { Wet } from './Wet';

interface InkProps {
  marks: readonly Mark[];
  /** The strokes in progress, this device's first. */
  wet?: readonly Observable<WetInk | null>[];
  camera: Camera;
  paper: Paper;
}

/** The system sets the text, since it shapes every script and an Svg on Android does not. */
function Line({ line, camera }: { line: TextLine; camera: Camera }): ReactElement {
  const { x: left, y: top } = toScreen(camera, { x: line.x, y: topOf(line) });
  const scale = camera.zoom / UNIT;
  const fontSize = line.size * scale;
  // Another device's font may be a little wider.
  const width = 1.25 * line.width * scale + fontSize;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.line,
        {
          left,
          top,
          width,
          maxWidth: width,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          color: line.color,
        },
      ]}
    >
      {line.text}
    </Text>
  );
}

function Ink({
  marks,
  wet,
  highlight = false,
  ...around
}: InkProps & { highlight?: boolean }): ReactElement {
  return (
    <>
      <DryInk marks={marks} {...around} />
      {wet?.map((each, index) => (
        <Wet key={index} wet={each} highlight={highlight} {...around} />
      ))}
    </>
  );
}

/** Everything on one page. On dark paper, ink keeps its own colour where it lies on a picture. */
export function Marks({
  drawing,
  photo,
  ...props
}: InkProps & { drawing: OpenDrawing; photo?: Setup['photo'] }): ReactElement {
  const { camera, paper } = props;
  const { picture, highlight, ink, text, redaction } = byDepth(props.marks);
  const view = inView(camera, OVERSCAN);
  const isSeen = ({ box }: { box: Box }): boolean => overlap(view, box);
  const pictures = picturesAmong(picture).filter(isSeen);
  const grounds = groundsAmong(photo, picture).filter(isSeen);
  return (
    <>
      {pictures.map(({ id, file, box }) => (
        <Photo key={`${id} ${file}`} drawing={drawing} camera={camera} file={file} box={box} />
      ))}
      <Ink {...props} marks={highlight} highlight />
      <Ink {...props} marks={ink} />
      {paper === 'dark' &&
        grounds.map(({ box }, index) => (
          <Clipped key={index} camera={camera} box={box}>
            <Ink {...props} marks={ink.filter((mark) => overlap(box, mark.box))} paper="white" />
          </Clipped>
        ))}
      {textOn(paper, text.filter(isSeen), grounds).map((line, index) => (
        <Line key={index} line={line} camera={camera} />
      ))}
      <DryInk marks={redaction} camera={camera} paper={paper} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    textAlign: 'left',
    includeFontPadding: false,
    fontFamily: Platform.select({ ios: 'Helvetica', android: 'sans-serif', default: TEXT_FONT }),
  },
});
