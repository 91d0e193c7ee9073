import { canManage } from '@dutyline/core';
import { sql } from 'kysely';
import type { Database } from '../infrastructure/database/connection';
import type { MediaTable } from '../infrastructure/database/tables/safety';
import type { Caller, UserCaller } from '../infrastructure/http/callers';
import type { ReceivedFile } from '../infrastructure/media-store/MediaStore';

/** The first upload of a key wins, so a repeated upload cannot replace a photo. */
export async function saveMedia(
  transaction: Database,
  caller: Caller,
  key: string,
  { contentType, saveAs }: ReceivedFile,
): Promise<void> {
  const { companyId } = caller;
  const uploaderId = caller.kind === 'device' ? caller.device.id : caller.user.id;
  const isNew = await transaction
    .insertInto('media')
    .values({ companyId, key, uploaderId, contentType })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (isNew) await saveAs(companyId, key);
}

export function findReadableMedia(
  database: Database,
  { companyId, user }: UserCaller,
  key: string,
): Promise<MediaTable | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('key', '=', key)
    .$if(user.accessLevel === 'maintenance', (query) =>
      query.where(
        sql<boolean>`EXISTS (SELECT FROM dvirs WHERE driver_id = uploader_id AND (recorded -> 'photoKeys')::jsonb ? ${key})`,
      ),
    )
    .$if(!canManage(user.role), (query) =>
      query.where(
        sql<boolean>`(uploader_id = ${user.id} OR key IN (
          SELECT clip_key FROM safety_events WHERE driver_id = ${user.id}
          UNION ALL SELECT photo_key FROM messages WHERE driver_id = ${user.id} AND NOT is_from_driver
          UNION ALL SELECT unnest(photo_keys) FROM documents WHERE driver_id = ${user.id} AND author_id != driver_id))`,
      ),
    )
    .executeTakeFirst();
}

export async function isNamedByRecord(database: Database, userId: string, key: string): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM dvirs WHERE driver_id = ${userId} AND (recorded -> 'photoKeys')::jsonb ? ${key}
    UNION ALL SELECT FROM fuel_receipts WHERE purchaser_id = ${userId} AND photo_key = ${key}
    UNION ALL SELECT FROM documents WHERE driver_id = ${userId} AND ${key} = ANY (photo_keys)
    UNION ALL SELECT FROM messages WHERE driver_id = ${userId} AND photo_key = ${key}`.execute(database);
  return rows.length > 0;
}
