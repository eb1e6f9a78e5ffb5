import { afterAll } from "vitest";
import { buildCommand } from "./command";
import { freshDatabase } from "./databases";

/** The real command for a test file. `newStore` gives the settings of an empty store of the kind under test. */
export async function useCommand() {
  const command = await buildCommand();
  const databases = [];
  afterAll(async () => {
    await command.cleanUp();
    for (const database of databases) await database.drop();
  });
  async function newStore() {
    const database = await freshDatabase();
    databases.push(database);
    return { DATA_DIR: command.newFolder(), DATABASE_URL: database.url };
  }
  return { ...command, newStore };
}
