import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { advanceFrame, performAction, pressButton } from '../../test/screens/controls';
import { runWithRealTimers } from '../../test/screens/realTimers';
import { createSampleArchiveFiles, writeArchive } from '../../test/support/backupArchives';
import { createTestContext } from '../../test/support/createTestContext';
import { readAllEvents } from '../../test/support/seedData';
import { prepareExportPath } from '../services/exportFiles';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function mountApp() {
  render(<App dependencies={context} />);
  await advanceFrame();
}

/** Suspends each statement that starts with `sqlPrefix` until its function in the result is called. */
function suspendStatement(sqlPrefix) {
  const executeSql = context.sqlDriver.execute.bind(context.sqlDriver);
  const resumeFunctions = [];
  jest.spyOn(context.sqlDriver, 'execute').mockImplementation(async (sql, parameters) => {
    if (sql.startsWith(sqlPrefix)) {
      await new Promise(resolve => resumeFunctions.push(resolve));
    }
    return executeSql(sql, parameters);
  });
  return resumeFunctions;
}

test('a second mount keeps a file that the first one exported', async () => {
  await mountApp();
  await pressButton('Settings');
  const exportPath = await prepareExportPath(context.fileStorage, 'costs.csv');
  await context.fileStorage.writeText(exportPath, 'content');

  screen.unmount();
  await mountApp();
  await screen.findByRole('heading', { name: 'Wend' });

  expect(await context.fileStorage.pathExists(exportPath)).toBe(true);
});

describe('a second mount during the transaction of a restore', () => {
  beforeEach(async () => {
    const files = await runWithRealTimers(createSampleArchiveFiles);
    context.fileExchange.selectedPath = writeArchive(files);
    await mountApp();
    const resumeFunctions = suspendStatement('insert into "eventTag"');
    await pressButton('Restore from a backup');
    await pressButton('Restore');
    await waitFor(() => expect(resumeFunctions).toHaveLength(1));

    screen.unmount();
    await mountApp();
    await performAction(resumeFunctions[0]);
  });

  test('shows the restored events', async () => {
    expect(await screen.findByText('Summer Fest')).toBeOnTheScreen();
  });

  test('loses no child row', async () => {
    await screen.findByText('Summer Fest');

    const [festival] = await readAllEvents(context);

    expect(festival).toMatchObject({ tagNames: ['live'], photos: [{}, {}], budgetItems: [{}] });
  });
});
