import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import type {SqliteProvider} from './sqlite';

export const expoSqliteProvider: SqliteProvider = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: sql => database.execAsync(sql),
      queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: fileName => deleteDatabaseAsync(fileName),
};
