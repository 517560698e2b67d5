import { MAX_PROJECT_NAME_LENGTH } from './limits.js';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `name` followed by `suffix`. `name` is shortened, by whole code points, when the result would be too long. */
export function appendNameSuffix(name, suffix) {
    return name.slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length).replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}
