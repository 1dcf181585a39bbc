import { flagIf } from '@proof/domain/visit/flags';
import { withPhoto } from '@proof/domain/visit/visitPhotos';
import { isUsedElsewhere } from './photoRows.js';

/** The visit, not yet saved, with a photo in it. */
export const joinVisit = async (trx, visit, photo) =>
  flagIf(withPhoto(visit, photo), 'reused_photo', await isUsedElsewhere(trx, visit.companyId, photo));
