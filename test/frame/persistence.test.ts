// Opening the database, queued writes, failed writes and the data reset.
import { addListener } from '@reduxjs/toolkit';
import { classifyOpenFailure, openDatabase } from '../../Database/openDatabase';
import { resetData, writeFailed } from '../../Redux/persistence';
import { preferencesChanged } from '../../Redux/slices/preferences';
import { DEFAULT_PREFERENCES } from '../../Rules/preferences';
import { createMemorySqlFile } from '../standIns/memorySqlFile';
import { flushPromises, startTestApp } from '../support/testApp';

test('the last of many queued changes persists across a restart', async () => {
  const { store, services } = await startTestApp();
  for (const fontScale of [1.1, 1.2, 1.3, 1.4]) store.dispatch(preferencesChanged({ fontScale }));
  await flushPromises();
  const restarted = await startTestApp(services);
  expect(restarted.store.getState().preferences.fontScale).toBe(1.4);
});

test('a failed write restores the stored state', async () => {
  const { store, services } = await startTestApp();
  store.dispatch(preferencesChanged({ theme: 'night' }));
  await flushPromises();
  services.sqlFile.setDiskFull(true);
  store.dispatch(preferencesChanged({ theme: 'day' }));
  await flushPromises();
  expect(store.getState().preferences.theme).toBe('night');
});

test('a failed write is reported', async () => {
  const { store, services } = await startTestApp();
  const onWriteFailed = jest.fn();
  store.dispatch(addListener({ actionCreator: writeFailed, effect: onWriteFailed }));
  services.sqlFile.setDiskFull(true);
  store.dispatch(preferencesChanged({ theme: 'day' }));
  await flushPromises();
  expect(onWriteFailed).toHaveBeenCalledTimes(1);
});

test('an unknown stored value gives its default and leaves the other values', async () => {
  const { store, database, services } = await startTestApp();
  store.dispatch(preferencesChanged({ accent: 'plum' }));
  await database.runTransaction((sql) => sql.runStatement("UPDATE preferences SET theme = 'sepia', font_scale = 99"));
  const restarted = await startTestApp(services);
  expect(restarted.store.getState().preferences).toEqual({ ...DEFAULT_PREFERENCES, accent: 'plum' });
});

test('a data reset leaves the state of a new install', async () => {
  const { store, services } = await startTestApp();
  store.dispatch(preferencesChanged({ isOnboarded: true, language: 'ar' }));
  await store.dispatch(resetData());
  expect(store.getState().preferences).toEqual(DEFAULT_PREFERENCES);
  const restarted = await startTestApp(services);
  expect(restarted.store.getState().preferences).toEqual(DEFAULT_PREFERENCES);
});

describe('a database from a newer version', () => {
  async function createNewerFile() {
    const sqlFile = createMemorySqlFile();
    const sql = await sqlFile.openConnection();
    await sql.executeScript('PRAGMA user_version = 99');
    return sqlFile;
  }

  test('fails to open as newerVersion', async () => {
    expect(await openDatabase(await createNewerFile()).catch(classifyOpenFailure)).toBe('newerVersion');
  });

  test('is left unchanged', async () => {
    const sqlFile = await createNewerFile();
    const originalBytes = sqlFile.exportBytes();
    await expect(openDatabase(sqlFile)).rejects.toThrow();
    expect(sqlFile.exportBytes()).toEqual(originalBytes);
  });
});

describe('a corrupt database', () => {
  function createCorruptFile() {
    return { ...createMemorySqlFile(new Uint8Array(4096).fill(7)), deleteFile: jest.fn() };
  }

  test('fails to open as damaged', async () => {
    expect(await openDatabase(createCorruptFile()).catch(classifyOpenFailure)).toBe('damaged');
  });

  test('is not deleted', async () => {
    const sqlFile = createCorruptFile();
    await expect(openDatabase(sqlFile)).rejects.toThrow();
    expect(sqlFile.deleteFile).not.toHaveBeenCalled();
  });
});
