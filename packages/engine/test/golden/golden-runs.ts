import { createBoard, replayRun } from '../../src';
import goldenRuns from './runs.json';

export const GOLDEN_RUNS = goldenRuns;

const EVENT_TYPE_BY_CODE = { t: 'tap', r: 'release', n: 'stimulusOn', f: 'stimulusOff' };

/** `encodedEvent` is `t,typeCode,x,y,cell`. An omitted `x` or `y` is 0, and an omitted `cell` is null. */
function decodeEvent(encodedEvent: string) {
  const [t, typeCode, x = 0, y = 0, cell] = encodedEvent.split(',');
  return {
    t: Number(t),
    type: EVENT_TYPE_BY_CODE[typeCode],
    x: Number(x),
    y: Number(y),
    cell: cell === undefined ? null : Number(cell),
  };
}

/** Runs on both Node and Hermes, so it uses no API of either. */
export function replayGoldenRuns() {
  return GOLDEN_RUNS.map((run) => ({
    boardJson: JSON.stringify(createBoard(run.test, run.seed)),
    result: replayRun({ ...run, events: run.events.split(' ').map(decodeEvent) }),
  }));
}
