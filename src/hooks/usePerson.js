import { firstDialable } from '../../diary/phone.js';
import { dial } from '../../services/dialer';
import { isUsable } from '../../services/permissions';
import { queries } from './queries';
import { useAction } from './useAction';
import { usePaged } from './usePaged';

/** @param {string} id */
export function usePerson(id) {
  const person = queries.usePersonQuery(id);
  const number = firstDialable(person.data?.phones ?? []);
  const mayCall = isUsable(queries.usePermissionQuery('phone').data);
  const call = useAction((_, /** @type {string} */ to) => dial(to));
  return {
    person,
    photo: queries.usePhotoQuery(id).data,
    stays: usePaged(queries.useSharedStaysInfiniteQuery(id)),
    /** Null without a number or the permission. */
    call: number && mayCall ? () => call.run(number) : null,
  };
}
