import { noop } from 'es-toolkit';

import { restoreArchive } from '../../../test/support/backupArchives';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { createBackup } from './createBackup';

test('a restored series keeps its endTime in old and new occurrences', async () => {
  const series = await createSeriesFixture({ endTime: '01:00' });

  await restoreArchive(series.context, (await createBackup(series.context, noop)).path);
  await series.changeRule('2027-03-29', { until: '2027-04-05' });

  expect(await series.readField('endTime')).toEqual(Array(6).fill('01:00'));
});
