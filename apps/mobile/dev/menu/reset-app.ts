import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';

import type { DevServices } from '../dev-services';

/** Deletes everything that the app stored on this device. */
export async function resetApp({ database, photoStore, tokenStore }: DevServices): Promise<void> {
  await database.write(async ({ orm }) => {
    const tables = await orm.values<[string]>(
      sql`select name from sqlite_master where type = 'table' and name not like 'sqlite_%'`,
    );
    for (const [tableName] of tables) await orm.run(sql`delete from ${sql.identifier(tableName)}`);
  });
  for (const fileName of await photoStore.listPhotoFileNames()) {
    await photoStore.deletePhoto(fileName);
  }
  await tokenStore.clearToken();
  await AsyncStorage.clear();
}
