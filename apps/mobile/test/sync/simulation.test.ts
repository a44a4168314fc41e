import { findLostEdits } from '../support/simulation/lostEdits';
import { runSimulation, type SimulationResult } from '../support/simulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const CONFLICT_CODES = ['record_deleted', 'step_already_converted', 'notes_conflict'];

describe.each(SEEDS)('three clients with random edits and faults, seed %i', (seed) => {
  let result: SimulationResult;

  beforeAll(async () => {
    result = await runSimulation(seed);
  });

  it("ends with the server's records on every client", () => {
    for (const { records } of result.clientStates) expect(records).toEqual(result.serverRecords);
  });

  it('ends with empty queues', () => {
    expect(result.clientStates.flatMap(({ mutations }) => mutations)).toEqual([]);
  });

  it('loses no acknowledged edit', () => {
    expect(findLostEdits(result)).toEqual([]);
  });

  it('rejects an edit only for a conflict with another edit', () => {
    const codes = result.rejections.map(({ rejection }) => rejection.code);

    expect(codes.filter((code) => !CONFLICT_CODES.includes(code))).toEqual([]);
  });

  it('converts no step twice', () => {
    const tasks = [...result.serverRecords.task.values()];
    const stepIds = tasks.flatMap(({ sourceStepId }) => sourceStepId ?? []);

    expect(stepIds).toEqual([...new Set(stepIds)]);
  });
});
