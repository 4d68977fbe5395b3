const { expo } = require('../app.json');

// The root's config, with its asset paths made relative to this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web']
};
