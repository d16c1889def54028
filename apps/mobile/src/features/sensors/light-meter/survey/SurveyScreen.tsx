import type { ReactElement } from 'react';
import { pdf } from '@/device/pdf';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { backToTool } from '@/runtime/navigation';
import { shareFile, temporaryFile } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { askForText, showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across, Section, SectionTitle } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { deletePartWithUndo, deleteWithUndo } from '@/runtime/deleteWithUndo';
import { StatStrip } from '@/ui/display/Reading';
import { Row, SwitchRow } from '@/ui/layout/Row';
import { EmptyState, Hint, Loading } from '@/ui/display/states';
import { useUnit } from '../../kit/useUnit';
import { BarRow } from '../gauges/BarRow';
import { formatLight, LIGHT_UNITS, reaches, SOURCE_NAMES } from '../reading/lux';
import { openSurveyId } from '../preferences';
import { summarise } from './room';
import { surveys, type Survey, type SurveyPoint } from './survey.records';
import { askForTask, changeSurvey } from './surveyActions';
import { describeTask, surveyCsv, surveyDocument } from './surveyReport';

const askForName = (initial: string): Promise<string | undefined> =>
  askForText({ title: 'Rename', label: 'Name', initial });

function showSurveyMenu(survey: Survey): Promise<void> {
  async function rename(): Promise<void> {
    const name = await askForName(survey.name);
    if (name) await changeSurvey(survey.id, () => ({ name }));
  }
  async function remove(): Promise<void> {
    await deleteWithUndo(surveys, survey, 'Survey');
    backToTool('light-meter', { view: 'surveys' });
  }
  return showMenu(survey.name, [
    { label: 'Rename', icon: 'pencil-outline', run: rename },
    { label: 'Delete survey', icon: 'trash-outline', danger: true, run: remove },
  ]);
}

function showPointMenu({ id }: Survey, point: SurveyPoint): Promise<void> {
  const change = (edit: (others: SurveyPoint[]) => SurveyPoint[]): Promise<void> =>
    changeSurvey(id, ({ points }) => ({
      points: edit(points.filter((other) => other.id !== point.id)).sort((a, b) => a.at - b.at),
    }));
  async function rename(): Promise<void> {
    const name = await askForName(point.name);
    if (name) await change((others) => [...others, { ...point, name }]);
  }
  const remove = (): Promise<void> =>
    deletePartWithUndo(surveys, id, {
      list: 'points',
      id: point.id,
      name: point.name,
      noun: 'Point',
    });
  return showMenu(point.name, [
    { label: 'Rename', icon: 'pencil-outline', run: rename },
    { label: 'Delete point', icon: 'trash-outline', danger: true, run: remove },
  ]);
}

function OpenSurvey({ survey }: { survey: Survey }): ReactElement {
  const [unit] = useUnit(LIGHT_UNITS);
  const [openId, setOpenId] = usePreference(openSurveyId);
  const { meanLux, minLux, saturated, allSaturated, uniformity, verdict } = summarise(unit, survey);
  const empty = survey.points.length === 0;
  const fullLux = Math.max(1.25 * survey.task.lux, ...survey.points.map(({ lux }) => lux));
  const sharePdf = async (): Promise<void> =>
    shareFile(await pdf.make(surveyDocument(unit, survey), `${survey.name}.pdf`));
  const shareCsv = async (): Promise<void> =>
    shareFile(await temporaryFile(`${survey.name}.csv`, surveyCsv(unit, survey)));

  async function changeTask(): Promise<void> {
    const task = await askForTask(unit, survey.task);
    if (task) await changeSurvey(survey.id, () => ({ task }));
  }

  return (
    <ToolScreen
      title={survey.name}
      scroll={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => showSurveyMenu(survey)}
        />
      }
      footer={
        <Across>
          <Button grow icon="grid-outline" label="Export CSV" disabled={empty} onPress={shareCsv} />
          <Button
            grow
            kind="primary"
            icon="share-outline"
            label="Export PDF"
            disabled={empty}
            onPress={sharePdf}
          />
        </Across>
      }
    >
      <List
        records={survey.points}
        header={
          <>
            {!empty && <Hint tone={verdict.enough ? 'good' : 'caution'}>{verdict.words}</Hint>}
            <StatStrip
              stats={[
                { label: 'Mean', value: formatLight(unit, meanLux, saturated) },
                { label: 'Minimum', value: formatLight(unit, minLux, allSaturated) },
                { label: 'Uniformity', value: uniformity },
              ]}
            />
            <Section>
              <Row
                title="Task"
                subtitle={describeTask(unit, survey.task)}
                value={survey.task.label}
                mark="chevron-expand"
                onPress={changeTask}
              />
              <SwitchRow
                title="Add new points here"
                value={openId === survey.id}
                onChange={(on) => setOpenId(on ? survey.id : '')}
              />
            </Section>
            <SectionTitle>Points</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="locate-outline"
            title="No points yet"
            message="In the Room view, press Add point at each place."
          />
        }
        row={(point) => {
          const enough = reaches(unit, point.lux, survey.task.lux);
          return (
            <BarRow
              title={point.name}
              subtitle={
                SOURCE_NAMES[point.source] + (enough || point.saturated ? '' : ' · below target')
              }
              value={formatLight(unit, point.lux, point.saturated)}
              mark="ellipsis-horizontal"
              bar={{
                share: point.lux / fullLux,
                mark: survey.task.lux / fullLux,
                tone: enough ? 'accent' : 'caution',
              }}
              onPress={() => showPointMenu(survey, point)}
            />
          );
        }}
      />
    </ToolScreen>
  );
}

export default function SurveyScreen({ item = '' }: ToolScreenProps): ReactElement {
  const survey = useRecord(surveys, item);
  if (survey) return <OpenSurvey survey={survey} />;
  return (
    <ToolScreen title="Survey">
      {survey === null ? (
        <EmptyState icon="grid-outline" title="This survey is gone" message="It was deleted." />
      ) : (
        <Loading />
      )}
    </ToolScreen>
  );
}
