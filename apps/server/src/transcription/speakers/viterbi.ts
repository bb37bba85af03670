export interface ViterbiStep {
  /** One value for each state. */
  logLikelihoods: number[];
  /** Subtracted from a path whose state at this step differs from its previous state. */
  switchPenalty: number;
}

/** A run of steps in one state, linked to the run before it. Paths share their earlier runs. */
interface StateRun {
  state: number;
  firstStepIndex: number;
  previousRun?: StateRun;
}

interface Path {
  score: number;
  lastRun: StateRun;
}

function getBestPath(paths: Path[]): Path {
  return paths.reduce((best, path) => (path.score > best.score ? path : best));
}

/** Returns the most likely state at each step. */
export function findViterbiPath(steps: Iterable<ViterbiStep>, stateCount: number): number[] {
  let paths: Path[] = Array.from({ length: stateCount }, (_, state) => ({
    score: 0,
    lastRun: { state, firstStepIndex: 0 },
  }));
  let stepCount = 0;
  for (const { logLikelihoods, switchPenalty } of steps) {
    const bestPath = getBestPath(paths);
    paths = paths.map((continuedPath, state) => {
      const switchedPath = {
        score: bestPath.score - switchPenalty,
        lastRun: { state, firstStepIndex: stepCount, previousRun: bestPath.lastRun },
      };
      const { score, lastRun } = getBestPath([continuedPath, switchedPath]);
      return { score: score + (logLikelihoods[state] ?? 0), lastRun };
    });
    stepCount++;
  }
  return listStates(getBestPath(paths), stepCount);
}

function listStates(path: Path, stepCount: number): number[] {
  const states = new Array<number>(stepCount);
  let endIndex = stepCount;
  for (let run: StateRun | undefined = path.lastRun; run; run = run.previousRun) {
    states.fill(run.state, run.firstStepIndex, endIndex);
    endIndex = run.firstStepIndex;
  }
  return states;
}
