import xor from 'lodash/xor';

/** Adds or removes `id`. The result is sorted, so equal selections compare equal. */
export const toggleId = (ids, id) => xor(ids, [id]).sort();
