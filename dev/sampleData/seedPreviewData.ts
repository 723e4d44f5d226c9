import { writeEvents } from '../../src/database/repositories/eventWriteRepository';
import { updateSettings } from '../../src/database/repositories/settingsRepository';
import { countDaysBetween, toLocalDate } from '../../src/domain/dates';
import type { AppDependencies } from '../../src/interfaces/AppDependencies';
import { openStorage } from '../../src/services/openStorage';
import { getPhotoDirectory } from '../../src/services/photos/photoPaths';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import { generateEvents, type GenerationOptions } from './generateEvents';
import { createPhotoWriter, SAMPLE_PHOTO_NAMES } from './samplePhotos';
import { SeededRandom } from './SeededRandom';
import { seedSampleEvents } from './seedSampleEvents';

/**
 * Only events within this many days of today get photo files, because all of them would take over
 * a gigabyte. The others show the placeholder of a missing file.
 */
const PHOTO_FILE_DAY_COUNT = 14;

type LargeDataOptions = Omit<GenerationOptions, 'today'>;

async function seedGeneratedEvents(
  context: ServiceContext,
  { eventCount, seed }: LargeDataOptions,
): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const today = toLocalDate(currentTime);
  const events = generateEvents({ eventCount, seed, today });

  const random = new SeededRandom(seed);
  const writePhoto = await createPhotoWriter(context, getPhotoDirectory(context.fileStorage));
  for (const event of events) {
    if (Math.abs(countDaysBetween(today, event.date)) <= PHOTO_FILE_DAY_COUNT) {
      const photoNames = event.photos.map(() => random.pickItem(SAMPLE_PHOTO_NAMES));
      event.photos = await Promise.all(photoNames.map(writePhoto));
    }
  }

  await context.database
    .transaction()
    .execute(transaction => writeEvents(transaction, events.toReversed(), currentTime));
}

/** Fills an empty store. Call it before the app mounts, because it opens its own connection. */
export async function seedPreviewData(
  dependencies: AppDependencies,
  dataSet: 'sample' | 'large' | 'extreme',
  largeDataOptions: LargeDataOptions,
): Promise<void> {
  const context = createServiceContext(dependencies);
  await openStorage(context);
  await updateSettings(context.database, { currency: 'JPY', routeUnits: 'km' });
  await (dataSet === 'large'
    ? seedGeneratedEvents(context, largeDataOptions)
    : seedSampleEvents(context, dataSet));
  await context.database.destroy();
}
