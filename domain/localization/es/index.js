import input from './input.js';
import rules from './rules.js';
import terms from './terms.js';

export default { ...terms, refusal: { ...input, ...rules } };
