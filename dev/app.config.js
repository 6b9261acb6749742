const path = require('node:path');
const { expo } = require('../frontend/app.json');

// The app's configuration, with its asset paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(expo), (_key, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? path.posix.join('../frontend', value)
    : value,
);
