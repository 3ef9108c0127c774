import { forgetSearches } from './addressSearch';
import { getDiary } from './diary';
import { files } from './files';
import { maps } from './maps';
import { dropUnsaved } from './sampleIntake';

/** Erases the diary, and every copy of its contents that the app has made. */
export async function deleteAll() {
  dropUnsaved();
  forgetSearches();
  files.clear();
  await (await getDiary()).deleteEverything();
  await maps.clear();
}
