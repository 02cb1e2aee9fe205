const path = require('node:path');

/** Whether `file` is, or lies inside, a library or a part of one, such as `zod/v4`. */
const isIn = (file, place) => `${file.replaceAll(path.sep, '/')}/`.includes(`/node_modules/${place}/`);

module.exports = { isIn };
