import { createSampleArchiveFiles, restoreArchive, writeArchive } from '../support/backupArchives';
import { launchContext } from '../support/createTestContext';
import { createDamagedContext, readRootPageNumber } from '../support/damagedDatabase';
import { seedEvent, stagePhoto } from '../support/seedData';
import { FAULT_MODES } from './FaultInjector';
import { ATOMIC_OUTCOMES, runFaultTrials } from './faultTrials';

// Each test restores once for each I/O call.
jest.setTimeout(180_000);

afterEach(() => jest.restoreAllMocks());

test.each(FAULT_MODES)(
  'a restore over a damaged database is atomic with one %s at each I/O call',
  async mode => {
    const archivePath = writeArchive(await createSampleArchiveFiles());

    const outcomes = await runFaultTrials(mode, {
      arrangeState: async dependencies => {
        const context = await launchContext(dependencies);
        await seedEvent(context, { photos: [await stagePhoto(context)] });
        // Neither a launch nor the snapshot of the old state reads this index.
        const pageNumber = await readRootPageNumber(context, 'eventTagByTag');
        dependencies.sqlDriver = createDamagedContext(context, pageNumber).sqlDriver;
      },
      runOperation: context => restoreArchive(context, archivePath),
    });

    expect(outcomes).toEqual(ATOMIC_OUTCOMES);
  },
);
