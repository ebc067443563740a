import type { Queryable } from '../../database/database';
import type { ContentChange } from '../content/content-file';

export async function publishLibraryContent(_transaction: Queryable, _directory: string): Promise<ContentChange[]> {
  return [];
}
