import { MAX_LABEL_LENGTH } from '../src/lib/model/limits';
import { logSchema } from '../src/lib/model/log';
import { createLargeSampleLog, createSampleLog } from './sample-log';

describe.each([createSampleLog, createLargeSampleLog])('%p', (createLog) => {
  it('satisfies the log schema', () => {
    expect(logSchema.safeParse(createLog()).error).toBeUndefined();
  });

  it('repeats its ids, so that loading it twice adds no record', () => {
    expect(createLog().guns).toEqual(createLog().guns);
  });
});

describe('the large sample log', () => {
  const { guns, shotStrings } = createLargeSampleLog();

  it('has 50 guns and 1,000 strings', () => {
    expect([guns.length, shotStrings.length]).toEqual([50, 1000]);
  });

  it('has a name of the maximum length', () => {
    expect(guns.at(-1)?.name).toHaveLength(MAX_LABEL_LENGTH);
  });

  it('has a 300-shot string', () => {
    expect(shotStrings.at(-1)?.shots).toHaveLength(300);
  });
});
