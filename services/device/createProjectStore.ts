import { Mutex } from 'async-mutex';

import type { ErrorLog } from '@/services/ErrorLog';
import type { ProjectStore } from '@/services/ProjectStore';

import type { Database } from './sqlite/Database';
import { deleteProject } from './sqlite/deleteProject';
import { initializeDatabase } from './sqlite/initializeDatabase';
import { readProject } from './sqlite/readProject';
import { readProjectList } from './sqlite/readProjectList';
import { writeProject } from './sqlite/writeProject';

export function createProjectStore(openDatabase: () => Promise<Database>, errorLog?: ErrorLog): ProjectStore {
  // All calls share one connection, so an overlapping call would join, or roll back, another's transaction.
  const mutex = new Mutex();
  let connection: Database | null = null;
  let isInitialized = false;

  function open(): Promise<void> {
    return mutex.runExclusive(async () => {
      connection ??= await openDatabase();
      await initializeDatabase(connection);
      isInitialized = true;
    });
  }

  function runTask<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (connection === null || !isInitialized) throw new Error('ProjectStore.open has not resolved');
      return task(connection);
    });
  }

  return {
    open,
    listProjects: () => runTask((database) => readProjectList(database, errorLog)),
    getProject: (id) => runTask((database) => readProject(database, id)),
    saveProject: (project) => runTask((database) => writeProject(database, project)),
    deleteProject: (id) => runTask((database) => deleteProject(database, id)),
  };
}
